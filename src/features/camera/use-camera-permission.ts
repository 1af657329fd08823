import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';
import type { CameraPermission } from '@/services/camera';

interface CameraPermissionState {
  /** Undefined until the first read completes. */
  permission: CameraPermission | undefined;
  refreshPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<unknown>;
}

export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  const refreshPermission = useCallback(async () => {
    const currentPermission = await camera.getPermission();
    setPermission(currentPermission);
    return currentPermission;
  }, [camera]);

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
