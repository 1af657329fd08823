import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { RotationDirection } from '../camera';

const UPDATE_INTERVAL_MS = 250;
/** In g. Reached at a rotation of 30° from portrait. */
const MIN_LATERAL_GRAVITY = 0.5;

/** Reads the accelerometer, because a window that is locked to portrait reports no orientation change. */
export function subscribeToRotation(listener: (direction: RotationDirection) => void): () => void {
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = Accelerometer.addListener(({ x }) => {
    // The x axis points to the right edge. iOS reports gravity, and Android the force that opposes it.
    const lateralGravity = Platform.OS === 'ios' ? x : -x;
    if (Math.abs(lateralGravity) >= MIN_LATERAL_GRAVITY)
      listener(lateralGravity > 0 ? 'clockwise' : 'counterclockwise');
  });
  return () => subscription.remove();
}
