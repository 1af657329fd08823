import type { ViewStyle } from 'react-native';

/** A rectangle in 0–1 coordinates of its container. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export function getBoxStyle({ x, y, w, h }: Box): ViewStyle {
  return { position: 'absolute', left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` };
}

/** Returns the largest centred box with `imageAspectRatio` inside a frame with `frameAspectRatio`. */
export function getContainedBox(imageAspectRatio: number, frameAspectRatio: number): Box {
  const w = Math.min(1, imageAspectRatio / frameAspectRatio);
  const h = Math.min(1, frameAspectRatio / imageAspectRatio);
  return { x: (1 - w) / 2, y: (1 - h) / 2, w, h };
}
