import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChipRow, RowGroup, Sheet, ToggleRow } from '@/design';
import { useFormat } from '@/lib/format';
import { useIsManager } from '@/lib/session';

import { DateRangeSheet } from './date-range-sheet';
import { FilterChip } from './filter-chip';
import type { HistoryFilter } from './history-filter';
import { ReporterPicker } from './reporter-picker';

const STATUSES = ['in_progress', 'submitted', 'needs_retake', 'approved'] as const;

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isManager = useIsManager();
  const [editedField, setEditedField] = useState<keyof HistoryFilter>();
  const { dateRange, status, reporter } = filter;

  function openSheet(field: keyof HistoryFilter): void {
    Keyboard.dismiss();
    setEditedField(field);
  }

  function closeSheet(): void {
    setEditedField(undefined);
  }

  function applyChange(change: HistoryFilter): void {
    closeSheet();
    onChange({ ...filter, ...change });
  }

  return (
    <>
      <ChipRow>
        <FilterChip
          label={t('history.dates.title')}
          value={dateRange && format.formatLocalDateRange(dateRange.fromDate, dateRange.toDate)}
          onOpen={() => openSheet('dateRange')}
          onClear={() => applyChange({ dateRange: undefined })}
        />
        <FilterChip
          label={t('history.status')}
          value={status && t(`status.inspection.${status}`)}
          onOpen={() => openSheet('status')}
          onClear={() => applyChange({ status: undefined })}
        />
        {isManager && (
          <FilterChip
            label={t('history.person')}
            value={reporter && format.formatPersonName(reporter)}
            onOpen={() => openSheet('reporter')}
            onClear={() => applyChange({ reporter: undefined })}
          />
        )}
      </ChipRow>
      <DateRangeSheet
        isOpen={editedField === 'dateRange'}
        onClose={closeSheet}
        onSelect={(value) => applyChange({ dateRange: value })}
      />
      <Sheet title={t('history.status')} isOpen={editedField === 'status'} onClose={closeSheet}>
        <RowGroup>
          {STATUSES.map((value) => (
            <ToggleRow
              key={value}
              control="radio"
              title={t(`status.inspection.${value}`)}
              value={value === status}
              onChange={() => applyChange({ status: value })}
            />
          ))}
        </RowGroup>
      </Sheet>
      <ReporterPicker
        isOpen={editedField === 'reporter'}
        onClose={closeSheet}
        onSelect={(value) => applyChange({ reporter: value })}
      />
    </>
  );
}
