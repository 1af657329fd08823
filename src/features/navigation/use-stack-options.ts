import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '@/design';

export function useStackOptions(): NativeStackNavigationOptions {
  const { isTablet } = useLayout();
  const isMotionReduced = useReducedMotion();

  return isTablet || isMotionReduced
    ? { headerShown: false, animation: 'fade', animationDuration: 200 }
    : { headerShown: false };
}
