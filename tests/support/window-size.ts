import { Dimensions } from 'react-native';

export function setWindowWidth(width: number): void {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
}
