import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, EmptyState, ScreenScrollView } from '@/design';
import type { CameraPermission } from '@/services/camera';

interface PermissionPromptProps {
  permission: CameraPermission;
  onRequest: () => void;
  onOpenSettings: () => void;
}

export function PermissionPrompt({ permission, onRequest, onOpenSettings }: PermissionPromptProps): ReactElement {
  const { t } = useTranslation();
  const isDenied = permission.status === 'denied';

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          tone="brand"
          icon={isDenied ? CameraOff : CameraIcon}
          title={t(isDenied ? 'camera.permission.deniedTitle' : 'camera.permission.title')}
          description={t('camera.permission.reason')}
        />
      </ScreenScrollView>
      <ActionBar note={isDenied ? t('camera.permission.settingsHint') : undefined}>
        {isDenied && (
          <Button
            variant={permission.canAskAgain ? 'neutral' : 'brand'}
            label={t('camera.permission.openSettings')}
            onPress={onOpenSettings}
          />
        )}
        {permission.canAskAgain && <Button label={t('camera.permission.request')} onPress={onRequest} />}
      </ActionBar>
    </>
  );
}
