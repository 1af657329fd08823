import { randomUUID } from 'node:crypto';
import type { Box } from '../../src/comparison/types.ts';
import { getOnlyRow } from '../../src/db/query-helpers.ts';
import type { RequestContext } from '../../src/dependencies.ts';
import { addChosenListings } from '../../src/modules/accounts/users/chosen-listings.ts';
import { updateReferenceShot } from '../../src/modules/listings/edit-reference-shot.ts';
import { getListing } from '../../src/modules/listings/get-listing.ts';
import { listListings } from '../../src/modules/listings/list-listings.ts';
import { createRoom } from '../../src/modules/listings/rooms.ts';
import { createListing } from '../../src/modules/listings/save-listing.ts';
import type { Listing, RoomParams } from '../../src/modules/listings/schemas.ts';
import { uploadReferenceShot } from '../../src/modules/listings/upload-reference-shot.ts';
import { getSampleView } from '../sample-photos.ts';
import type { ListingData, ListingName } from './listing-data.ts';
import { loadPhoto } from './seed-environment.ts';
import type { Staff } from './seed-staff.ts';

const TELEVISION_REGION: Box = { x: 0.34, y: 0.35, w: 0.32, h: 0.15 };

async function seedShot(context: RequestContext, room: RoomParams, view: string): Promise<void> {
  const shot = { ...room, shotId: randomUUID() };
  const deviceTime = context.clock.now();
  await uploadReferenceShot(context, {
    ...shot,
    caption: getSampleView(view).caption,
    photo: await loadPhoto(view, 'reference'),
    capturedAt: deviceTime,
    deviceTime,
  });
  if (view === 'tv-wall') await updateReferenceShot(context, { ...shot, ignoreRegions: [TELEVISION_REGION] });
}

export async function seedListing(
  context: RequestContext,
  staff: Staff,
  name: string,
  data: ListingData,
): Promise<void> {
  // The machine's timezone makes the seeded "today" the developer's.
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { id: listingId } = await createListing(context, { name, addressNote: data.addressNote, timezone });

  for (const [roomName, views] of Object.entries(data.rooms)) {
    const type = views[0] ? getSampleView(views[0]).roomType : 'other';
    const { id: roomId } = await createRoom(context, { listingId, name: roomName, type });
    for (const view of views) await seedShot(context, { listingId, roomId }, view);
  }
  if (data.isAssignedToScopedReporter) await addChosenListings(context, staff.scopedReporter.id, [listingId]);
}

export async function getListingByName(context: RequestContext, name: ListingName): Promise<Listing> {
  const { items } = await listListings(context, { search: name, limit: 2 });
  return getListing(context, getOnlyRow(items).id);
}
