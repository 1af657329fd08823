import { router } from 'expo-router';

export type ReferenceCameraParams = {
  listingId: string;
  roomId: string;
  caption: string;
  replacesShotId?: string;
};

export function openReferenceCamera(params: ReferenceCameraParams): void {
  router.navigate({ pathname: '/listings/[listingId]/rooms/[roomId]/camera', params });
}
