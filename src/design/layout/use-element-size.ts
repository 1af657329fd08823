import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ElementSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of the view that receives `onLayout`. Both dimensions are 0 before the first layout. */
export function useElementSize(): ElementSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return { width, height, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
