import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../../src/db/query-helpers.ts';
import { approveInspection, requestRetake, sendCheckPhoto, startInspection } from '../inspection-factories.ts';
import { createReportShare } from '../report-factories.ts';
import { prepareFlaggedInspection, prepareListing, preparePassedInspection } from './records.ts';
import {
  ADMIN_ROLE,
  ANY_ROLE,
  LISTING_IN_SCOPE,
  MANAGER_ROLE,
  SUBSCRIPTION,
  type AuthorizationRows,
  type RequestInput,
  type Team,
} from './table.ts';

const AUTHOR = { managerInScope: 'forbidden', manager: 'forbidden', admin: 'forbidden' } as const;
const CAPTURE = [ANY_ROLE, LISTING_IN_SCOPE, SUBSCRIPTION];
const DECISION = [MANAGER_ROLE, LISTING_IN_SCOPE, SUBSCRIPTION];

/** The Reporter's in_progress inspection with its only shot taken, and the input of every operation on it. */
async function prepareRun(team: Team): Promise<RequestInput> {
  const { server, reporter } = team;
  const { listing, params } = await prepareListing(team);
  const inspection = await startInspection(server, { listing, reporter });
  await sendCheckPhoto(server, { user: reporter, inspection, shot: getOnlyRow(getOnlyRow(listing.rooms).shots) });

  const now = new Date().toISOString();
  const photoFields = { referenceShotId: params.shotId, capturedAt: now };
  const problemFields = { roomId: params.roomId, kind: 'damage', note: 'Cracked mirror', reportedAt: now };
  return {
    params: { inspectionId: inspection.id, photoId: randomUUID(), problemReportId: randomUUID() },
    fields: { ...photoFields, ...problemFields, deviceTime: now },
    body: { submittedAt: now, deviceTime: now },
  };
}

async function prepareRetake(team: Team): Promise<RequestInput> {
  const { params } = await prepareFlaggedInspection(team);
  const retakeRequest = await requestRetake(team.server, {
    manager: team.manager,
    inspection: { id: params.inspectionId },
  });
  return { params: { ...params, retakeRequestId: retakeRequest.id } };
}

export const inspectionRows: AuthorizationRows = {
  startInspection: {
    requires: CAPTURE,
    async prepareInput(team) {
      const { listing } = await prepareListing(team);
      const now = new Date().toISOString();
      const body = { listingId: listing.id, snapshotId: listing.snapshotId, startedAt: now, deviceTime: now };
      return { params: { inspectionId: randomUUID() }, body };
    },
  },
  uploadCheckPhoto: { requires: [...CAPTURE, AUTHOR], prepareInput: prepareRun },
  createProblemReport: { requires: [...CAPTURE, AUTHOR], prepareInput: prepareRun },
  submitInspection: { requires: [...CAPTURE, AUTHOR], prepareInput: prepareRun },
  discardInspection: { requires: CAPTURE, prepareInput: prepareRun },

  getInspection: { requires: [ANY_ROLE, LISTING_IN_SCOPE], prepareInput: preparePassedInspection },
  acceptRoomCheck: { requires: DECISION, prepareInput: prepareFlaggedInspection },
  approveInspection: { requires: DECISION, prepareInput: preparePassedInspection },
  promoteCheckPhotos: {
    requires: DECISION,
    async prepareInput(team) {
      const { params } = await preparePassedInspection(team);
      await approveInspection(team.server, { manager: team.manager, inspection: { id: params.inspectionId } });
      return { params, body: { photoIds: [params.photoId] } };
    },
  },

  listReviewQueue: {
    requires: [MANAGER_ROLE],
    prepareInput: async (team) => ({ ...(await preparePassedInspection(team)), query: { category: 'all_passed' } }),
  },
  getReviewQueueCounts: { requires: [MANAGER_ROLE] },
  listPassedInspections: { requires: [MANAGER_ROLE], prepareInput: preparePassedInspection },
  // A batch skips the inspections that the caller cannot see.
  approveInspections: {
    requires: [MANAGER_ROLE, SUBSCRIPTION],
    async prepareInput(team) {
      const { params, body } = await preparePassedInspection(team);
      return { params, body: { approvals: [{ ...body, inspectionId: params.inspectionId }] } };
    },
  },

  requestRetake: {
    requires: DECISION,
    async prepareInput(team) {
      const { params, body } = await prepareFlaggedInspection(team);
      return { params, body: { ...body, reason: 'The bed still needs making.' } };
    },
  },
  listRetakeAssignees: { requires: [MANAGER_ROLE, LISTING_IN_SCOPE], prepareInput: prepareFlaggedInspection },
  listRetakeRequests: { requires: [ANY_ROLE], prepareInput: prepareRetake },
  getRetakeRequest: { requires: [ANY_ROLE, LISTING_IN_SCOPE], prepareInput: prepareRetake },
  cancelRetake: { requires: DECISION, prepareInput: prepareRetake },
  reassignRetake: {
    requires: DECISION,
    prepareInput: async (team) => ({ ...(await prepareRetake(team)), body: { assigneeId: team.manager.id } }),
  },

  getReport: { requires: [MANAGER_ROLE, LISTING_IN_SCOPE], prepareInput: preparePassedInspection },
  createReportShare: { requires: DECISION, prepareInput: preparePassedInspection },
  listReportShares: { requires: [MANAGER_ROLE, LISTING_IN_SCOPE], prepareInput: preparePassedInspection },
  revokeReportShare: {
    requires: [MANAGER_ROLE, LISTING_IN_SCOPE],
    async prepareInput(team) {
      const { params } = await preparePassedInspection(team);
      const share = await createReportShare(team.server, {
        manager: team.manager,
        inspection: { id: params.inspectionId },
      });
      return { params: { reportShareId: share.id } };
    },
  },

  listInspections: { requires: [ANY_ROLE], prepareInput: preparePassedInspection },
  exportInspections: { requires: [ADMIN_ROLE], prepareInput: preparePassedInspection },
  getOverview: {
    requires: [ADMIN_ROLE],
    prepareInput: () => ({ query: { fromDate: '2027-01-01', toDate: '2027-01-31' } }),
  },
};
