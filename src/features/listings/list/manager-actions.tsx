import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '@/design';
import { useApiQuery } from '@/lib/api';

import { CopySourceList } from './copy-source-list';

export function ManagerActions(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: counts } = useApiQuery('countListings', { query: {} });

  function openCopyScreen(listingId: string): void {
    setIsSheetOpen(false);
    router.navigate(`/listings/${listingId}/copy`);
  }

  return (
    <>
      <IconButton
        icon={Copy}
        label={t('listings.copy.title')}
        disabled={counts?.all === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton icon={Plus} label={t('listings.add')} onPress={() => router.navigate('/listings/new')} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('listings.copy.chooseSource')}
        isScrollable={false}
      >
        <CopySourceList onSelect={openCopyScreen} />
      </Sheet>
    </>
  );
}
