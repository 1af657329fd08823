import Constants from 'expo-constants';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconTile, ListRow, Screen, ScreenScrollView, Text } from '@/design';
import { describeScope } from '@/features/team/describe-scope';
import { ProfileCard } from '@/features/team/profile-card';
import { useCurrentUser } from '@/lib/session';
import { useUnsentPhotoCount } from '@/lib/upload-queue';
import { DeletionRow } from './deletion-row';
import { LanguageRow } from './language-row';
import { SignOutRow } from './sign-out-row';
import { SubscriptionRow } from './subscription-row';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const unsentPhotoCount = useUnsentPhotoCount();

  return (
    <Screen header="tab" title={t('settings.title')}>
      <ScreenScrollView>
        <ProfileCard
          user={user}
          badges={
            <>
              <Badge label={t(`common.roles.${user.role}`)} tone="brand" />
              <Badge label={describeScope(t, user)} tone="neutral" />
            </>
          }
        />
        <Card variant="rows">
          <ListRow
            leading={<IconTile icon={CloudUpload} tone={unsentPhotoCount > 0 ? 'info' : 'neutral'} />}
            title={t('settings.uploads.title')}
            detail={t('settings.uploads.unsent', { count: unsentPhotoCount })}
            onPress={() => router.navigate('/uploads')}
          />
          <LanguageRow />
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('auth.changePassword.title')}
            onPress={() => router.navigate('/change-password')}
          />
        </Card>
        <Card variant="rows" title={user.organization.name}>
          <SubscriptionRow />
        </Card>
        <Card variant="rows">
          <SignOutRow />
          <DeletionRow />
        </Card>
        <Text variant="caption" color="muted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
