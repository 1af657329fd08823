import { useState } from 'react';
import type { ApiRequest, Schemas } from '@/lib/api';

type AccessChange = ApiRequest<'updateUserAccess'>['body'];

export interface AccessDraft {
  role: Schemas['UserRole'];
  scopeAll: boolean;
  listingCount: number;
  isDirty: boolean;
  /** Only what was edited, so that saving does not undo another Manager's change. */
  change: AccessChange;
  setRole: (role: Schemas['UserRole']) => void;
  setScopeAll: (scopeAll: boolean) => void;
  isListingChosen: (listing: Schemas['UserListing']) => boolean;
  setListingChosen: (listing: Schemas['UserListing'], isChosen: boolean) => void;
}

/** Holds unsaved edits as differences from `user`, because only some of the organization's listings are loaded. */
export function useAccessDraft(user: Schemas['User']): AccessDraft {
  const [role = user.role, setRole] = useState<Schemas['UserRole']>();
  const [scopeAll = user.scopeAll, setScopeAll] = useState<boolean>();
  const [listingEdits, setListingEdits] = useState<Record<string, boolean | undefined>>({});

  const editedListingIds = scopeAll ? [] : Object.keys(listingEdits);
  const addListingIds = editedListingIds.filter((id) => listingEdits[id] === true);
  const removeListingIds = editedListingIds.filter((id) => listingEdits[id] === false);

  return {
    role,
    scopeAll,
    listingCount: user.listingCount + addListingIds.length - removeListingIds.length,
    isDirty: role !== user.role || scopeAll !== user.scopeAll || addListingIds.length + removeListingIds.length > 0,
    change: {
      role: role === user.role ? undefined : role,
      scopeAll: scopeAll === user.scopeAll ? undefined : scopeAll,
      addListingIds,
      removeListingIds,
    },
    setRole,
    setScopeAll,
    isListingChosen: (listing) => listingEdits[listing.id] ?? listing.isChosen,
    setListingChosen: (listing, isChosen) =>
      setListingEdits((edits) => ({ ...edits, [listing.id]: isChosen === listing.isChosen ? undefined : isChosen })),
  };
}
