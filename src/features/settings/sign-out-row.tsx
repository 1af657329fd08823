import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, IconTile, ListRow, Spinner } from '@/design';
import { signOut } from '@/lib/session';
import { useHasUnsentWork, useUnsentPhotoCount } from '@/lib/upload-queue';
import { useServices } from '@/services';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const unsentPhotoCount = useUnsentPhotoCount();
  const hasUnsentWork = useHasUnsentWork();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const dialogTexts = hasUnsentWork
      ? {
          title: t('settings.signOut.unsentTitle', { count: unsentPhotoCount }),
          message: t('settings.signOut.unsentMessage'),
        }
      : { title: t('settings.signOut.title'), message: t('settings.signOut.message') };

    if (await confirmAction({ ...dialogTexts, confirmLabel: t('settings.signOut.action') })) {
      setIsSigningOut(true);
      await signOut(services);
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={LogOut} />}
      title={t('settings.signOut.action')}
      trailing={isSigningOut && <Spinner />}
      hasChevron={false}
      disabled={isSigningOut}
      onPress={() => void confirmSignOut()}
    />
  );
}
