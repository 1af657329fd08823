import { unlockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

const MIN_TABLET_EDGE = 600;

/** Info.plist lists orientations for iPad separately, but the Android manifest locks every device to portrait. */
export async function allowTabletRotation(): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  if (Platform.OS === 'android' && Math.min(width, height) >= MIN_TABLET_EDGE) {
    await unlockAsync();
  }
}
