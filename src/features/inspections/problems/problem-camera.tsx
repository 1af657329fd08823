import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Camera } from '@/features/camera/camera';
import type { ProblemKind } from '@/lib/upload-queue';
import type { LocalPhoto } from '@/services/photo-processor';

interface ProblemCameraProps {
  roomName: string;
  kind: ProblemKind;
  onCapture: (photo: LocalPhoto) => void;
  onClose: () => void;
}

export function ProblemCamera({ roomName, kind, onCapture, onClose }: ProblemCameraProps): ReactElement {
  const { t } = useTranslation();

  // The camera replaces the form within one route, so Android's back button must return to the form.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Camera
      title={roomName}
      subtitle={t('inspections.problem.title')}
      caption={t(`inspections.problem.kinds.${kind}`)}
      hint={t('camera.hints.problem')}
      onCapture={async (photo) => {
        onCapture(photo);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
