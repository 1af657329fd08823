import { router } from 'expo-router';

import type { InspectionRun, RunRoom, RunShot } from './inspection-run';

const CAMERA_PATHNAME = '/inspections/[inspectionId]/camera';

/** Opens the camera on every shot that has no photo, starting in `room`. */
export function openCameraAtRoom(run: InspectionRun, room: RunRoom): void {
  router.navigate({ pathname: CAMERA_PATHNAME, params: { inspectionId: run.id, roomId: room.id } });
}

export function openCameraForShots(run: InspectionRun, shots: RunShot[]): void {
  const shotIds = shots.map(({ reference }) => reference.id).join(',');
  router.navigate({ pathname: CAMERA_PATHNAME, params: { inspectionId: run.id, shotIds } });
}
