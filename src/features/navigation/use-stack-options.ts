import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '@/design';

// From iOS 26, a rightward drag anywhere goes back by default, which conflicts with sliders and drags on photos.
const BASE_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function useStackOptions(): NativeStackNavigationOptions {
  const { isTablet } = useLayout();
  const isMotionReduced = useReducedMotion();

  return isTablet || isMotionReduced ? { ...BASE_OPTIONS, animation: 'fade', animationDuration: 200 } : BASE_OPTIONS;
}
