import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { Schemas } from '../../api/types.ts';
import { formatNumber } from '../../lib/format.ts';
import { useDebouncedSearch } from '../../lib/use-debounced-search.ts';
import { Callout } from '../../ui/callout.tsx';
import { FilterChips } from '../../ui/filter-chips.tsx';
import { PagedView } from '../../ui/paged-view.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { countChosenListings, listUnsavedAdditions } from './listing-changes.ts';
import { ListingChecklist } from './listing-checklist.tsx';
import { useUserListings } from './use-user-listings.ts';
import type { UserFormValues } from './user-form.ts';

interface ListingPickerProps {
  control: Control<UserFormValues>;
  user?: Schemas['User'];
}

function preventSubmitOnEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter') event.preventDefault();
}

function getEmptyMessage(isChosenView: boolean, search: string): string {
  if (isChosenView) return 'Nothing is chosen yet, so they won’t see any listing.';
  return search ? 'No listing has that name.' : 'No listings yet. Add them in the Roomtrue app, then choose them here.';
}

export function ListingPicker({ control, user }: ListingPickerProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'listingChanges' });
  const { value: changes, onChange, ref } = field;
  const [view, setView] = useState<'all' | 'chosen'>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const isChosenView = view === 'chosen';
  const listingsQuery = useUserListings(user?.id, isChosenView ? { isChosen: 'true' } : { search });
  const chosenCount = countChosenListings(changes, user?.listingCount ?? 0);

  function searchAllListings(text: string): void {
    setSearchText(text);
    setView('all');
  }

  return (
    <div role="group" aria-label="Choose listings" className="rounded-r3 border border-field-border">
      <div className="flex flex-wrap items-center gap-2 border-b border-outline p-2">
        <SearchField
          ref={ref}
          label="Search listings"
          value={isChosenView ? '' : searchText}
          onChange={(event) => searchAllListings(event.target.value)}
          onKeyDown={preventSubmitOnEnter}
          className="grow basis-44"
        />
        <FilterChips
          label="Show"
          options={[
            { value: 'all', label: 'All' },
            { value: 'chosen', label: `${formatNumber(chosenCount)} chosen` },
          ]}
          value={view}
          onChange={setView}
        />
        {fieldState.error && <Callout tone="critical">{fieldState.error.message}</Callout>}
      </div>
      <div className="h-50 overflow-y-auto">
        <PagedView query={listingsQuery}>
          {(listings) => (
            <ListingChecklist
              listings={isChosenView ? [...listUnsavedAdditions(changes, listings), ...listings] : listings}
              changes={changes}
              emptyMessage={getEmptyMessage(isChosenView, search)}
              onChange={onChange}
            />
          )}
        </PagedView>
      </div>
    </div>
  );
}
