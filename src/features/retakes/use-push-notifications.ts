import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services';
import type { PushNotice } from '@/services/push-gateway';

import { useDeviceRegistration } from './use-device-registration';

function openNotice(notice: PushNotice): void {
  if (notice.type === 'retake_requested') router.push(`/retakes/${notice.retakeRequestId}`);
  else router.push(`/inspections/${notice.inspectionId}`);
}

/** Call once, in the signed-in layout. */
export function usePushNotifications(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  useDeviceRegistration();

  useEffect(
    () => pushGateway.subscribeToDeliveries(() => void queryClient.invalidateQueries()),
    [pushGateway, queryClient],
  );
  useEffect(() => pushGateway.subscribeToTaps(openNotice), [pushGateway]);
}
