import { useOpenRetakes } from './use-open-retakes';

export function useOpenRetakeCount(options: { enabled: boolean }): number {
  return useOpenRetakes(options).retakes.length;
}
