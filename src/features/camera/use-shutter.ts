import { useRef, useState, type RefObject } from 'react';

import { useServices } from '@/services';
import type { CameraHandle } from '@/services/camera';
import type { LocalPhoto } from '@/services/photo-processor';

const MAX_LONG_EDGE = 2048;
const MIN_MEAN_LUMINANCE = 0.08;
const LOW_STORAGE_BYTES = 50 * 1024 * 1024;

export type CaptureError = 'tooDark' | 'storageFull' | 'captureFailed';

interface Shutter {
  isCapturing: boolean;
  captureError: CaptureError | null;
  capturePhoto: () => Promise<void>;
}

export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  onCapture: (photo: LocalPhoto) => Promise<void>,
): Shutter {
  const { photoProcessor, photoFiles, haptics, crashReporter } = useServices();
  const [isCapturing, setIsCapturing] = useState(false);
  const [captureError, setCaptureError] = useState<CaptureError | null>(null);
  // The second tap of a double tap can arrive before the render that disables the button.
  const isCapturingRef = useRef(false);

  async function takeAndSavePhoto(camera: CameraHandle): Promise<CaptureError | null> {
    const { meanLuminance, ...photo } = await photoProcessor.processPhoto(await camera.takePhoto(), MAX_LONG_EDGE);
    if (meanLuminance < MIN_MEAN_LUMINANCE) return 'tooDark';
    await onCapture(photo);
    return null;
  }

  function handleException(cause: unknown): CaptureError {
    if (photoFiles.getAvailableBytes() < LOW_STORAGE_BYTES) return 'storageFull';
    crashReporter.recordError(new Error(`Photo capture failed: ${String(cause)}`, { cause }));
    return 'captureFailed';
  }

  async function capturePhoto(): Promise<void> {
    if (isCapturingRef.current || !cameraRef.current) return;
    isCapturingRef.current = true;
    setIsCapturing(true);
    setCaptureError(null);
    haptics.playFeedback('impact');

    const error = await takeAndSavePhoto(cameraRef.current).catch(handleException);

    if (error) haptics.playFeedback('warning');
    setCaptureError(error);
    setIsCapturing(false);
    isCapturingRef.current = false;
  }

  return { isCapturing, captureError, capturePhoto };
}
