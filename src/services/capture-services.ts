import type { CameraService } from './camera';
import type { PhotoFiles } from './photo-files';
import type { PhotoProcessor } from './photo-processor';

/** A hint only: a connected phone can be behind a captive portal, and Android can miss an event. */
export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface BackgroundTask {
  /** Call at module scope: a background launch runs the task without mounting any component. */
  register(runTask: () => Promise<void>): Promise<void>;
}

interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface CaptureServices {
  camera: CameraService;
  photoProcessor: PhotoProcessor;
  photoFiles: PhotoFiles;
  network: NetworkStatus;
  backgroundTask: BackgroundTask;
  keepAwake: KeepAwake;
}
