import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { approveInspection, startInspection } from '../../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { encodeCursor } from '../../../http/pagination.ts';

async function listIds(client, query = {}) {
  const response = await client.get('/inspections').query(query).expect(200);
  return response.body.items.map(({ id }) => id);
}

it('finds inspections by listing name, ignoring case and accents', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  const listing = await createListing(server, { manager: scenario.manager, name: 'Cabaña Azul' });
  const inspection = await startInspection(server, { ...scenario, listing });

  expect(await listIds(scenario.managerClient, { search: 'CABANA' })).toEqual([inspection.id]);
});

it("finds inspections by the Reporter's name", async () => {
  const scenario = await createReviewScenario(server, 'passed');
  await startInspection(server, { ...scenario, reporter: scenario.manager });

  expect(await listIds(scenario.managerClient, { search: 'marta' })).toEqual([scenario.inspection.id]);
});

it('treats % in a search as text', async () => {
  const { managerClient } = await createReviewScenario(server, 'passed');

  expect(await listIds(managerClient, { search: '%' })).toEqual([]);
});

it('filters by status', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  await approveInspection(server, scenario);
  await startInspection(server, scenario);

  expect(await listIds(scenario.managerClient, { status: 'approved' })).toEqual([scenario.inspection.id]);
});

it("finds inspections at 00:30 and 23:30 under their date in the listing's timezone", async () => {
  const scenario = await createListingScenario(server, 'Asia/Tokyo');
  const first = await startInspection(server, { ...scenario, startedAt: '2026-03-04T00:30:00+09:00' });
  const last = await startInspection(server, { ...scenario, startedAt: '2026-03-04T23:30:00+09:00' });
  await startInspection(server, { ...scenario, startedAt: '2026-03-03T23:30:00+09:00' });
  await startInspection(server, { ...scenario, startedAt: '2026-03-05T00:30:00+09:00' });

  const ids = await listIds(scenario.managerClient, { fromDate: '2026-03-04', toDate: '2026-03-04' });

  expect(ids).toEqual([last.id, first.id]);
});

it('skips and repeats no row when an inspection arrives between two pages', async () => {
  const scenario = await createListingScenario(server);
  const older = await startInspection(server, scenario);
  await startInspection(server, scenario);
  const { body: firstPage } = await scenario.managerClient.get('/inspections').query({ limit: 1 });

  await startInspection(server, scenario);

  expect(await listIds(scenario.managerClient, { cursor: firstPage.nextCursor })).toEqual([older.id]);
});

it.each([
  ['is not JSON', 'AAAA'],
  ['has a time that PostgreSQL rejects', encodeCursor(['2027-01-06', '0000-01-01T00:00:00Z', randomUUID()])],
])('returns 400 for a cursor that %s', async (_description, cursor) => {
  const { managerClient } = await createListingScenario(server);

  const response = await managerClient.get('/inspections').query({ cursor });

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'query.cursor' }] });
});

it('lists only their own inspections for a Reporter', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  await startInspection(server, { ...scenario, reporter: scenario.manager });

  expect(await listIds(scenario.reporterClient)).toEqual([scenario.inspection.id]);
});

it('keeps the history of a deleted listing searchable', async () => {
  const { managerClient, listing } = await createReviewScenario(server, 'passed');
  await managerClient.delete(`/listings/${listing.id}`).expect(204);

  const response = await managerClient.get('/inspections').query({ search: 'harbor' });

  expect(response.body.items).toMatchObject([{ listing: { name: 'Harbor Suite', deletedAt: expect.any(String) } }]);
});
