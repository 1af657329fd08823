import { withSystemTransaction } from '../../../src/db/database.ts';
import { getOnlyRow } from '../../../src/db/query-helpers.ts';
import { grantListingAccess } from '../../../src/modules/accounts/listing-access.ts';
import { createSubmittedInspection } from '../inspection-factories.ts';
import { createListing, type TestListing } from '../listing-factories.ts';
import type { Team } from './table.ts';

type ListingParams = Record<'listingId' | 'roomId' | 'shotId' | 'mediaKey', string>;

interface PreparedListing {
  listing: TestListing;
  params: ListingParams;
}

interface PreparedInspection {
  params: ListingParams & Record<'inspectionId' | 'roomCheckId' | 'photoId', string>;
  body: { expectedRevision: number };
}

/** A listing with one room and one shot. */
export async function prepareListing({
  server,
  orgId,
  manager,
  managerInScope,
  reporter,
}: Team): Promise<PreparedListing> {
  const listing = await createListing(server, { manager });
  await withSystemTransaction(server.database, async (tx) => {
    await grantListingAccess(tx, { orgId, userId: managerInScope.id, listingId: listing.id });
    await grantListingAccess(tx, { orgId, userId: reporter.id, listingId: listing.id });
  });

  const room = getOnlyRow(listing.rooms);
  const shot = getOnlyRow(room.shots);
  return { listing, params: { listingId: listing.id, roomId: room.id, shotId: shot.id, mediaKey: shot.mediaKey } };
}

async function prepareInspection(team: Team, defectViews: string[]): Promise<PreparedInspection> {
  const { listing, params } = await prepareListing(team);
  const inspection = await createSubmittedInspection(team.server, { listing, reporter: team.reporter, defectViews });
  const roomCheck = getOnlyRow(inspection.roomChecks);
  const photo = getOnlyRow(getOnlyRow(roomCheck.shots).photos);
  return {
    params: { ...params, inspectionId: inspection.id, roomCheckId: roomCheck.id, photoId: photo.id },
    body: { expectedRevision: inspection.revision },
  };
}

export function preparePassedInspection(team: Team): Promise<PreparedInspection> {
  return prepareInspection(team, []);
}

export function prepareFlaggedInspection(team: Team): Promise<PreparedInspection> {
  return prepareInspection(team, ['bed-doorway']);
}
