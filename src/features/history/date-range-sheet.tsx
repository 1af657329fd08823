import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Row, SegmentedControl, Sheet } from '@/design';
import { CurrentTimeContext, useFormat } from '@/lib/format';
import { useServices } from '@/services';

import type { DateRange } from './history-filter';

interface DateRangeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (dateRange: DateRange) => void;
}

function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function createRange(lastDay: Date, dayCount: number): DateRange {
  return { fromDate: formatIsoDate(subDays(lastDay, dayCount - 1)), toDate: formatIsoDate(lastDay) };
}

export function DateRangeSheet({ isOpen, onClose, onSelect }: DateRangeSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { DatePicker } = useServices();
  const now = use(CurrentTimeContext);
  const [editedRange, setEditedRange] = useState<DateRange>();
  const [bound, setBound] = useState<keyof DateRange>('fromDate');

  const range = editedRange ?? createRange(now, 7);
  const { fromDate, toDate } = range;
  const presets = [
    { label: t('common.time.today'), dateRange: createRange(now, 1) },
    { label: t('common.time.yesterday'), dateRange: createRange(subDays(now, 1), 1) },
    ...[7, 30].map((dayCount) => ({
      label: t('history.dates.lastDays', { dayCount }),
      dateRange: createRange(now, dayCount),
    })),
  ];

  // A bound that crosses the other one moves both, so the range is never inverted.
  function changeBound(date: Date): void {
    const isoDate = formatIsoDate(date);
    const nextRange = { ...range, [bound]: isoDate };
    setEditedRange(nextRange.fromDate <= nextRange.toDate ? nextRange : { fromDate: isoDate, toDate: isoDate });
  }

  return (
    <Sheet
      title={t('history.dates.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('history.dates.apply')} onPress={() => onSelect(range)} />}
    >
      <Row wrap>
        {presets.map(({ label, dateRange }) => (
          <Chip key={label} label={label} onPress={() => onSelect(dateRange)} />
        ))}
      </Row>
      <SegmentedControl
        options={[
          {
            value: 'fromDate',
            label: t('history.dates.from', { date: format.formatLocalDateRange(fromDate, fromDate) }),
          },
          { value: 'toDate', label: t('history.dates.to', { date: format.formatLocalDateRange(toDate, toDate) }) },
        ]}
        value={bound}
        onChange={setBound}
      />
      <Row justify="center">
        <DatePicker date={parseISO(range[bound])} onDateChange={changeBound} locale={i18n.language} />
      </Row>
    </Sheet>
  );
}
