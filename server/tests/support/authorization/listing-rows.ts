import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { withSystemTransaction } from '../../../src/db/database.ts';
import { getOnlyRow } from '../../../src/db/query-helpers.ts';
import { additionalReferences } from '../../../src/db/schema/index.ts';
import { createApiClient } from '../api-client.ts';
import { prepareFlaggedInspection, prepareListing } from './records.ts';
import {
  ANY_ROLE,
  LISTING_IN_SCOPE,
  MANAGER_ROLE,
  SUBSCRIPTION,
  type AuthorizationRow,
  type AuthorizationRows,
} from './table.ts';

const LISTING_EDIT = [MANAGER_ROLE, LISTING_IN_SCOPE, SUBSCRIPTION];

function defineListingEdit(createBody?: () => object): AuthorizationRow {
  return {
    requires: LISTING_EDIT,
    prepareInput: async (team) => ({ ...(await prepareListing(team)), body: createBody?.() }),
  };
}

export const listingRows: AuthorizationRows = {
  listListings: { requires: [ANY_ROLE], prepareInput: prepareListing },
  countListings: { requires: [ANY_ROLE] },
  getListing: { requires: [ANY_ROLE, LISTING_IN_SCOPE], prepareInput: prepareListing },
  getMedia: { requires: [ANY_ROLE, LISTING_IN_SCOPE], prepareInput: prepareListing },
  listTimezones: { requires: [MANAGER_ROLE] },
  findTakenListingNames: {
    requires: [MANAGER_ROLE, SUBSCRIPTION],
    prepareInput: () => ({ body: { names: ['Cabin'] } }),
  },
  createListing: {
    requires: [MANAGER_ROLE, SUBSCRIPTION],
    prepareInput: () => ({ body: { name: randomUUID(), timezone: 'UTC' } }),
  },
  updateListing: defineListingEdit(() => ({ name: randomUUID(), timezone: 'UTC' })),
  deleteListing: defineListingEdit(),
  copyListing: defineListingEdit(() => ({ names: [randomUUID()] })),
  getCopyJob: {
    requires: [MANAGER_ROLE, LISTING_IN_SCOPE],
    async prepareInput(team) {
      const { listing } = await prepareListing(team);
      const client = await createApiClient(team.server, team.manager);
      const response = await client.post(`/listings/${listing.id}/copies`).send({ names: [randomUUID()] });
      return { params: { copyJobId: z.object({ id: z.string() }).parse(response.body).id } };
    },
  },

  createRoom: defineListingEdit(() => ({ name: 'Kitchen', type: 'kitchen' })),
  updateRoom: defineListingEdit(() => ({ name: 'Kitchen', type: 'kitchen' })),
  deleteRoom: defineListingEdit(),
  reorderRooms: {
    requires: LISTING_EDIT,
    async prepareInput(team) {
      const { params } = await prepareListing(team);
      return { params, body: { roomIds: [params.roomId] } };
    },
  },
  uploadReferenceShot: {
    requires: LISTING_EDIT,
    async prepareInput(team) {
      const { params } = await prepareListing(team);
      const now = new Date().toISOString();
      return {
        params: { ...params, shotId: randomUUID() },
        fields: { caption: 'Desk', capturedAt: now, deviceTime: now },
      };
    },
  },
  updateReferenceShot: defineListingEdit(() => ({ caption: 'Desk' })),
  deleteReferenceShot: defineListingEdit(),
  deleteAdditionalReference: {
    requires: LISTING_EDIT,
    async prepareInput(team) {
      const { params, body } = await prepareFlaggedInspection(team);
      const client = await createApiClient(team.server, team.manager);
      await client
        .post(`/inspections/${params.inspectionId}/room-checks/${params.roomCheckId}/acceptance`)
        .send({ ...body, rememberedPhotoIds: [params.photoId] });
      const rows = await withSystemTransaction(team.server.database, (tx) =>
        tx.select().from(additionalReferences).where(eq(additionalReferences.listingId, params.listingId)),
      );
      return { params: { ...params, additionalReferenceId: getOnlyRow(rows).id } };
    },
  },
};
