import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '@/design';
import { useFormat } from '@/lib/format';
import { useCurrentUser } from '@/lib/session';
import { DeletionSheet } from './deletion-sheet';

export function DeletionRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { deletionDueAt } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {deletionDueAt === null ? (
        <ListRow
          leading={<IconTile icon={Trash} tone="critical" />}
          title={t('settings.deletion.action')}
          isDestructive
          hasChevron={false}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={Hourglass} tone="warning" />}
          title={t('settings.deletion.requested')}
          detail={t('settings.deletion.dueDate', { date: formatDate(deletionDueAt) })}
        />
      )}
      <DeletionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
