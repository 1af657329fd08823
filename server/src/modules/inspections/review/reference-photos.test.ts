import { expect, it, vi } from 'vitest';
import { approveInspection, createSubmittedInspection } from '../../../../tests/support/inspection-factories.ts';
import { createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

const VIEW_MISMATCH_RESULT = {
  score: 0,
  findings: [{ x: 0, y: 0, w: 1, h: 1, severity: 'major', label: 'view_mismatch' }],
  transform: null,
};

function getLatestPhoto(inspection) {
  return inspection.roomChecks[0].shots[0].latestPhoto;
}

function acceptAndRememberPhoto({ managerClient, inspection, roomCheckPath }) {
  return managerClient
    .post(`${roomCheckPath}/acceptance`)
    .send({ expectedRevision: inspection.revision, rememberedPhotoIds: [getLatestPhoto(inspection).id] });
}

function promotePhoto({ managerClient, inspection }) {
  return managerClient
    .post(`/inspections/${inspection.id}/promotion`)
    .send({ photoIds: [getLatestPhoto(inspection).id] });
}

it('passes a photo that matches a remembered one', async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  await acceptAndRememberPhoto(scenario).expect(204);

  const inspection = await createSubmittedInspection(server, { ...scenario, defectViews: [scenario.shot.view] });

  expect(getLatestPhoto(inspection)).toMatchObject({
    comparisonStatus: 'passed',
    findings: [],
    matchedReference: { width: 96 },
  });
});

it('uses no additional reference for a photo that passes against the main one', async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  await acceptAndRememberPhoto(scenario).expect(204);

  const inspection = await createSubmittedInspection(server, scenario);

  expect(getLatestPhoto(inspection)).toMatchObject({ comparisonStatus: 'passed', matchedReference: null });
});

it('returns 409 when remembering a photo of another view', async () => {
  vi.spyOn(server.imageComparer, 'compareImages').mockResolvedValue(VIEW_MISMATCH_RESULT);

  const response = await acceptAndRememberPhoto(await createReviewScenario(server, 'flagged'));

  expect(response.body.code).toBe('photo_not_eligible');
});

it('returns 409 when remembering a photo whose comparison failed', async () => {
  vi.spyOn(server.imageComparer, 'compareImages').mockRejectedValue(new Error('out of memory'));

  const response = await acceptAndRememberPhoto(await createReviewScenario(server, 'flagged'));

  expect(response.body.code).toBe('photo_not_eligible');
});

it('compares later inspections with a promoted photo', async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  await acceptAndRememberPhoto(scenario).expect(204);
  await approveInspection(server, scenario);

  await promotePhoto(scenario).expect(204);

  const { snapshot } = (await scenario.managerClient.get(`/listings/${scenario.listing.id}`)).body;
  const shots = [{ id: snapshot.rooms[0].shots[0].id, view: scenario.shot.view }];
  const listing = { ...scenario.listing, snapshotId: snapshot.id, rooms: [{ shots }] };
  const inspection = await createSubmittedInspection(server, {
    ...scenario,
    listing,
    defectViews: [scenario.shot.view],
  });
  expect(getLatestPhoto(inspection)).toMatchObject({ comparisonStatus: 'passed', matchedReference: null });
});

it('returns 409 when promoting a photo of an unapproved inspection', async () => {
  const response = await promotePhoto(await createReviewScenario(server, 'passed'));

  expect(response.body.code).toBe('inspection_not_approved');
});
