import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DarkTheme, EmptyState, IconButton, Screen, useAnnouncement } from '@/design';
import { useServices } from '@/services';

import { CameraHeader, type CameraHeaderProps } from './camera-header';
import { PermissionPrompt } from './permission-prompt';
import { useCameraPermission } from './use-camera-permission';
import { Viewfinder, type ShotProps } from './viewfinder';

/** A full-screen camera. To move to the next shot, change the props: the preview keeps running. */
export function Camera({ title, subtitle, segments, onClose, ...shot }: CameraHeaderProps & ShotProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  // Only one preview can be active, and a notification can open a second camera above this one.
  const isFocused = useIsFocused();
  const { permission, refreshPermission, requestPermission, openSettings } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const isGranted = permission?.status === 'granted';
  const isActive = isGranted && isFocused && !hasFailed;
  useAnnouncement(isActive ? [title, shot.caption, shot.position].filter(Boolean).join(', ') : undefined);

  async function handleError(error: Error): Promise<void> {
    // A missing permission also fails the preview, and has its own prompt.
    const currentPermission = await refreshPermission();
    if (currentPermission?.status === 'granted') {
      crashReporter.recordError(error);
      setHasFailed(true);
    }
  }

  return (
    <DarkTheme>
      {isFocused && <StatusBar style="light" />}
      <Screen header="none">
        <CameraHeader
          title={title}
          subtitle={subtitle}
          segments={segments}
          onClose={onClose}
          action={
            isActive && (
              <IconButton
                icon={Flashlight}
                variant={isTorchOn ? 'active' : 'plain'}
                label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
        {isActive && <Viewfinder {...shot} isTorchOn={isTorchOn} onError={(error) => void handleError(error)} />}
        {isGranted && hasFailed && (
          <EmptyState
            icon={CameraOff}
            title={t('camera.failure.title')}
            description={t('camera.failure.description')}
            action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        )}
        {permission && !isGranted && (
          <PermissionPrompt
            permission={permission}
            onRequest={() => void requestPermission()}
            onOpenSettings={() => void openSettings()}
          />
        )}
      </Screen>
    </DarkTheme>
  );
}
