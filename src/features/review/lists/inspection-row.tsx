import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { MediaImage } from '@/lib/media';

import type { InspectionSelection } from './use-inspection-selection';

interface InspectionRowProps {
  inspection: Schemas['InspectionSummary'];
  timeLabel: string;
  badge: ReactNode;
  selection: InspectionSelection;
}

export function InspectionRow({ inspection, timeLabel, badge, selection }: InspectionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, listing, reporter, coverMediaKey } = inspection;

  return (
    <ListRow
      title={listing.name}
      titleSuffix={listing.deletedAt ? t('common.deletedSuffix') : undefined}
      detail={`${format.formatPersonName(reporter)} · ${timeLabel}`}
      leading={<MediaImage mediaKey={coverMediaKey} size={48} />}
      badge={badge}
      isSelected={id === selection.selectedId}
      onPress={() => selection.selectInspection(id)}
    />
  );
}
