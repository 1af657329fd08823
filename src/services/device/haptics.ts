import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../core-services';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  playFeedback: (feedback) => void PLAYERS[feedback](),
};
