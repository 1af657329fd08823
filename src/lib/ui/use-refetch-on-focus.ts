import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Reloads a query when the user returns to its screen, which stays mounted behind other tabs and screens. */
export function useRefetchOnFocus({ refetch }: { refetch: (options: RefetchOptions) => Promise<unknown> }): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
