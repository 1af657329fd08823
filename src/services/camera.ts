import type { ComponentType, Ref } from 'react';

export interface CameraPermission {
  status: 'undetermined' | 'granted' | 'denied';
  /** False once the system shows its prompt no more, so that only Settings can grant access. */
  canAskAgain: boolean;
}

export interface CameraHandle {
  /** Resolves with the URI of a temporary file. Calls must not overlap or precede `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** Names the view being photographed. */
  caption: string;
  isTorchOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

export type RotationDirection = 'clockwise' | 'counterclockwise';

export interface CameraService {
  /** Fills its parent, whose aspect ratio must be 3:4 or 4:3 for the photo to match the preview. */
  CameraView: ComponentType<CameraViewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Reports the phone's rotation from portrait while it is held sideways. Returns a function that unsubscribes. */
  subscribeToRotation(listener: (direction: RotationDirection) => void): () => void;
}
