import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { formatNumber } from '../../lib/format.ts';
import { CheckboxRow } from '../../ui/checkbox-row.tsx';
import { isListingChosen, setListingsChosen } from './listing-changes.ts';

interface ListingChecklistProps {
  listings: Schemas['UserListing'][];
  changes: Schemas['UserListing'][];
  emptyMessage: string;
  onChange(changes: Schemas['UserListing'][]): void;
}

export function ListingChecklist({ listings, changes, emptyMessage, onChange }: ListingChecklistProps): ReactElement {
  if (listings.length === 0) {
    return (
      <p role="status" className="px-6 py-16 text-center text-balance text-muted">
        {emptyMessage}
      </p>
    );
  }

  return (
    <div className="p-1">
      {listings.length > 1 && (
        <CheckboxRow
          isChecked={listings.every((listing) => isListingChosen(changes, listing))}
          onChange={(isChosen) => onChange(setListingsChosen(changes, listings, isChosen))}
        >
          <span className="text-muted">All {formatNumber(listings.length)} shown</span>
        </CheckboxRow>
      )}
      {listings.map((listing) => (
        <CheckboxRow
          key={listing.id}
          isChecked={isListingChosen(changes, listing)}
          onChange={(isChosen) => onChange(setListingsChosen(changes, [listing], isChosen))}
        >
          {listing.name}
        </CheckboxRow>
      ))}
    </div>
  );
}
