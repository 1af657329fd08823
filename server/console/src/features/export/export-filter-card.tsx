import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/card.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { Field } from '../../ui/field.tsx';
import { FilterChips } from '../../ui/filter-chips.tsx';
import type { Option } from '../../ui/option.ts';
import { SearchField } from '../../ui/search-field.tsx';
import { Select } from '../../ui/select.tsx';
import { isRangeReversed, listPresets, type ExportFilter } from './export-filter.ts';
import { INSPECTION_STATUSES } from './inspection-statuses.ts';

const STATUS_OPTIONS: Option<ExportFilter['status']>[] = [
  { value: 'all', label: 'Any status' },
  ...Object.values(INSPECTION_STATUSES),
];

interface ExportFilterCardProps {
  filter: ExportFilter;
  onChange(filter: ExportFilter): void;
}

export function ExportFilterCard({ filter, onChange }: ExportFilterCardProps): ReactElement {
  const [presets] = useState(() => listPresets(new Date()));
  const selectedPreset = presets.find(
    ({ range }) => range.fromDate === filter.fromDate && range.toDate === filter.toDate,
  );

  return (
    <Card>
      <FilterChips
        label="Period"
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={selectedPreset?.label}
        onChange={(value) => onChange({ ...filter, ...presets.find(({ label }) => label === value)?.range })}
      />
      <div className="mt-4 grid gap-3 @xs:grid-cols-2 @3xl:grid-cols-4">
        <DateField label="From" value={filter.fromDate} onChange={(fromDate) => onChange({ ...filter, fromDate })} />
        <DateField
          label="To"
          value={filter.toDate}
          error={isRangeReversed(filter) ? 'Choose a date on or after “From”.' : undefined}
          onChange={(toDate) => onChange({ ...filter, toDate })}
        />
        <Field label="Status">
          {(controlProps) => (
            <Select
              options={STATUS_OPTIONS}
              value={filter.status}
              onChange={(status) => onChange({ ...filter, status })}
              {...controlProps}
            />
          )}
        </Field>
        <Field label="Person or listing">
          {(controlProps) => (
            <SearchField
              label="Person or listing"
              placeholder="Any name"
              value={filter.searchText}
              onChange={(event) => onChange({ ...filter, searchText: event.target.value })}
              {...controlProps}
            />
          )}
        </Field>
      </div>
    </Card>
  );
}
