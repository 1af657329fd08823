import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/design';
import type { Schemas } from '@/lib/api';

import { TURNOVER_STATUSES } from './headline';

interface TurnoverChipsProps {
  counts: Schemas['ListingCounts'] | undefined;
  value: Schemas['TurnoverStatus'] | undefined;
  onChange: (value: Schemas['TurnoverStatus'] | undefined) => void;
}

export function TurnoverChips({ counts, value, onChange }: TurnoverChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <Chip
        label={t('listings.all')}
        count={counts?.all}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {TURNOVER_STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`status.turnover.${status}`)}
          count={counts?.[status]}
          isSelected={value === status}
          onPress={() => onChange(value === status ? undefined : status)}
        />
      ))}
    </ChipRow>
  );
}
