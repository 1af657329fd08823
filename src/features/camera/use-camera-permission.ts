import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';
import type { CameraPermission } from '@/services/camera';

interface CameraPermissionState {
  /** Undefined until the first read completes. */
  permission: CameraPermission | undefined;
  refreshPermission: () => Promise<void>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
}

export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  const refreshPermission = useCallback(() => camera.getPermission().then(setPermission), [camera]);

  useEffect(() => {
    void refreshPermission();
    // The user may have changed the permission in Settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    permission,
    refreshPermission,
    requestPermission: () => camera.requestPermission().then(setPermission),
    openSettings: () => camera.openSettings().then(refreshPermission),
  };
}
