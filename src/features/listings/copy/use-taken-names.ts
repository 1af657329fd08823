import { keepPreviousData } from '@tanstack/react-query';

import { useApiQuery } from '@/lib/api';
import { useDebouncedValue } from '@/lib/ui/use-debounced-value';

/** Returns those of `names` that the server has so far reported as taken. */
export function useTakenNames(names: string[]): string[] {
  const lines = useDebouncedValue(names.join('\n'));
  const { data } = useApiQuery(
    'findTakenListingNames',
    { body: { names: lines.split('\n') } },
    { enabled: lines !== '', placeholderData: keepPreviousData },
  );

  return names.filter((name) => data?.takenNames.includes(name));
}
