import { useState } from 'react';

import { useDebouncedValue } from './use-debounced-value';

export interface SearchState {
  /** The value of the search field. */
  searchText: string;
  setSearchText: (text: string) => void;
  /** The API's `search` parameter: `searchText` trimmed and debounced, or undefined if that is empty. */
  search: string | undefined;
}

export function useSearch(): SearchState {
  const [searchText, setSearchText] = useState('');
  return { searchText, setSearchText, search: useDebouncedValue(searchText.trim()) || undefined };
}
