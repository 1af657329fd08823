// Steps that the camera, inspection run and uploads scenarios share. None of them changes the server's data.
import type { Schemas } from '@/lib/api';

import type { ScenarioContext } from './scenario';
import { getSeedListing, openSeedListing } from './seed-listings';

type RoomCheck = Schemas['RoomCheck'];

const LISTING_NAME = 'Harbor Suite';

export async function clickButton({ page }: ScenarioContext, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function enableAirplaneMode({ page, waitForIdle }: ScenarioContext): Promise<void> {
  await waitForIdle();
  await page.getByRole('switch', { name: 'Airplane mode' }).click();
}

export async function takePhotos(context: ScenarioContext, photoCount: number): Promise<void> {
  for (let index = 0; index < photoCount; index += 1) {
    await clickButton(context, context.t('camera.shutter'));
  }
  await context.page
    .getByRole('button', { name: context.t('camera.shutter'), disabled: true })
    .waitFor({ state: 'hidden' });
}

/** Resolves with the listing's rooms once the run screen is open. */
export async function startOfflineInspection(
  context: ScenarioContext,
  listingName = LISTING_NAME,
): Promise<Schemas['SnapshotRoom'][]> {
  await openSeedListing(context, listingName);
  await enableAirplaneMode(context);
  await clickButton(context, context.t('inspections.start.start'));
  return (await getSeedListing(context, listingName)).snapshot.rooms;
}

export async function submitOfflineInspection(context: ScenarioContext): Promise<void> {
  const rooms = await startOfflineInspection(context);
  await clickButton(context, context.t('inspections.run.photographRoom', { room: rooms[0]?.name ?? '' }));
  await takePhotos(context, rooms.flatMap(({ shots }) => shots).length);
  await clickButton(context, context.t('inspections.submit.action'));
}

function setRoomStatus(roomCheck: RoomCheck, status = roomCheck.status): RoomCheck {
  const shots = roomCheck.shots.map((shot) => {
    if (status === 'pending') return { ...shot, latestPhoto: null, photos: [] };
    if (status === 'flagged') return shot;
    // The reference stands in for a photo of the corrected room.
    const photos = shot.photos.map((photo) => ({
      ...photo,
      mediaKey: shot.mediaKey,
      comparisonStatus: 'passed' as const,
    }));
    return { ...shot, photos };
  });
  return { ...roomCheck, status, shots };
}

/** Opens the seed's submitted inspection, whose first room is flagged, as if it were running with `roomStatuses`. */
export async function openSeedRun(
  context: ScenarioContext,
  roomStatuses: RoomCheck['status'][],
  overrides: Partial<Schemas['Inspection']> = {},
): Promise<void> {
  const { recentInspections } = await getSeedListing(context, LISTING_NAME);
  await context.editResponse('getInspection', (inspection) => ({
    ...inspection,
    submittedAt: null,
    roomChecks: inspection.roomChecks.map((roomCheck, index) => setRoomStatus(roomCheck, roomStatuses[index])),
    ...overrides,
  }));
  await context.openApp(`/inspections/${recentInspections[0]?.id}/run`);
}

export async function openSeedCamera(context: ScenarioContext): Promise<void> {
  await openSeedRun(context, ['pending', 'pending', 'pending', 'pending', 'pending']);
  await clickButton(context, context.t('inspections.run.photographRoom', { room: 'Bedroom' }));
}
