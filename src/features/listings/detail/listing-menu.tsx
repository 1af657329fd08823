import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/design';
import type { SnapshotListing } from '@/lib/upload-queue';

export function ListingMenu({ listing: { id, name } }: { listing: SnapshotListing }): ReactElement {
  const { t } = useTranslation();

  return (
    <MenuButton
      title={name}
      actions={[
        { label: t('listings.edit'), icon: Pencil, onPress: () => router.navigate(`/listings/${id}/edit`) },
        {
          label: t('listings.detail.editRooms'),
          icon: BedDouble,
          onPress: () => router.navigate(`/listings/${id}/rooms`),
        },
        { label: t('listings.copy.title'), icon: Copy, onPress: () => router.navigate(`/listings/${id}/copy`) },
        {
          label: t('listings.detail.assignReporters'),
          icon: Users,
          onPress: () => router.navigate(`/listings/${id}/reporters`),
        },
      ]}
    />
  );
}
