import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { FilterChips } from '../../ui/filter-chips.tsx';
import type { Option } from '../../ui/option.ts';
import { SearchField } from '../../ui/search-field.tsx';
import { Select } from '../../ui/select.tsx';

export interface UserFilter {
  searchText: string;
  role: Schemas['UserRole'] | 'all';
  active: 'true' | 'false' | 'all';
}

const ROLE_OPTIONS: Option<UserFilter['role']>[] = [
  { value: 'all', label: 'All' },
  { value: 'reporter', label: 'Reporters' },
  { value: 'manager', label: 'Managers' },
  { value: 'admin', label: 'Admins' },
];

const ACTIVE_OPTIONS: Option<UserFilter['active']>[] = [
  { value: 'all', label: 'Any status' },
  { value: 'true', label: 'Active' },
  { value: 'false', label: 'Deactivated' },
];

export function UserToolbar({
  filter,
  onChange,
}: {
  filter: UserFilter;
  onChange(filter: UserFilter): void;
}): ReactElement {
  return (
    <div className="flex flex-wrap items-center gap-2">
      <SearchField
        label="Search name or email"
        value={filter.searchText}
        onChange={(event) => onChange({ ...filter, searchText: event.target.value })}
        className="grow basis-48 sm:max-w-72"
      />
      <Select
        aria-label="Status"
        options={ACTIVE_OPTIONS}
        value={filter.active}
        onChange={(active) => onChange({ ...filter, active })}
        className="mr-auto"
      />
      <FilterChips
        label="Role"
        options={ROLE_OPTIONS}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
    </div>
  );
}
