import { useOpenRetakes } from './use-open-retakes';

export function useOpenRetakeCount(options: { enabled: boolean }): number {
  const { query, retakes } = useOpenRetakes(options);
  return query.data?.totalCount ?? retakes.length;
}
