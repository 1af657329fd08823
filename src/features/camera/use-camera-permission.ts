import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { CameraPermission } from '@/services/camera';

interface CameraPermissionState {
  /** Undefined until the first read completes. */
  permission: CameraPermission | undefined;
  refreshPermission: () => Promise<CameraPermission | undefined>;
  requestPermission: () => Promise<unknown>;
  openSettings: () => Promise<unknown>;
}

export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  // A query is fetched again when the app returns to the foreground, as it does from Settings.
  const { data, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermission(),
    gcTime: 0,
  });

  async function refreshPermission(): Promise<CameraPermission | undefined> {
    return (await refetch()).data;
  }

  return {
    permission: data,
    refreshPermission,
    requestPermission: () => camera.requestPermission().then(refreshPermission),
    openSettings: () => camera.openSettings().then(refreshPermission),
  };
}
