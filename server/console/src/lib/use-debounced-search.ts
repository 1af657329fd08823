import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedSearch(searchText: string): string {
  const [search] = useDebounce(searchText.trim(), DEBOUNCE_DELAY_MS);
  return search;
}
