import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createFakePhoto } from '../../../../tests/support/fake-image-comparer.ts';
import { approveInspection, readInspection } from '../../../../tests/support/inspection-factories.ts';
import { createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

function sendProblemReport({ reporterClient, inspection, listing }, { id = randomUUID(), note = 'Cracked lamp' } = {}) {
  const now = server.clock.now().toISOString();
  return reporterClient
    .put(`/inspections/${inspection.id}/problem-reports/${id}`)
    .field({ roomId: listing.rooms[0].id, kind: 'damage', note, reportedAt: now, deviceTime: now });
}

it('stores a problem report with its photo', async () => {
  const scenario = await createReviewScenario(server, 'passed');

  await sendProblemReport(scenario).attach('photo', await createFakePhoto('clean'), 'photo.jpg');

  expect((await readInspection(server, scenario.inspection)).problemReports).toMatchObject([
    {
      kind: 'damage',
      note: 'Cracked lamp',
      photo: { width: 96, height: 128 },
      reportedBy: { displayName: 'Marta Ruiz' },
    },
  ]);
});

it('stores a repeated problem report once', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  const id = randomUUID();

  await sendProblemReport(scenario, { id }).expect(200);
  await sendProblemReport(scenario, { id }).expect(200);

  expect((await readInspection(server, scenario.inspection)).problemReports).toHaveLength(1);
});

it('moves a passed inspection to the needs_decision category', async () => {
  const scenario = await createReviewScenario(server, 'passed');

  await sendProblemReport(scenario);

  const response = await scenario.managerClient.get('/review-queue/counts');
  expect(response.body).toMatchObject({ needs_decision: 1, all_passed: 0 });
});

it('keeps accents and emoji in the note', async () => {
  const scenario = await createReviewScenario(server, 'passed');

  await sendProblemReport(scenario, { note: 'Lámpara dañada 💡' });

  expect((await readInspection(server, scenario.inspection)).problemReports[0].note).toBe('Lámpara dañada 💡');
});

it('returns 400 for a note with a NUL character', async () => {
  const scenario = await createReviewScenario(server, 'passed');

  const response = await sendProblemReport(scenario, { note: 'lamp\0' });

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'body.note' }] });
});

it('stores a problem report that arrives after approval', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  await approveInspection(server, scenario);

  await sendProblemReport(scenario);

  expect((await readInspection(server, scenario.inspection)).problemReports).toHaveLength(1);
});
