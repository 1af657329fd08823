import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import type { CameraPermission, CameraService, CameraViewProps, RotationDirection } from '@/services/camera';

import { FakeCameraView } from './fake-camera-view';
import { getSamplePath, type SampleKind } from './sample-photos';

export interface FakeCamera extends CameraService {
  setSample(kind: SampleKind): void;
  setRotation(direction: RotationDirection): void;
  setPermission(status: CameraPermission['status']): void;
}

export function createFakeCamera(getSampleUri: (samplePath: string) => string): FakeCamera {
  const sampleStore = createStore<SampleKind>(() => 'clean');
  const rotationStore = createStore<RotationDirection>(() => 'counterclockwise');
  let status: CameraPermission['status'] = 'granted';

  async function getPermission(): Promise<CameraPermission> {
    return { status, canAskAgain: status === 'undetermined' };
  }

  function CameraView({ ref, caption, onReady, onError }: CameraViewProps): ReactNode {
    'use no memo'; // The React Compiler hoists callbacks out of a component that a factory creates.
    const sampleKind = useStore(sampleStore);
    return (
      <FakeCameraView
        ref={ref}
        onReady={onReady}
        sampleUri={getSampleUri(getSamplePath(caption, sampleKind))}
        sampleKind={sampleKind}
        onSelectSample={camera.setSample}
        onDenyPermission={() => {
          camera.setPermission('denied');
          onError(new Error('Camera permission was revoked'));
        }}
      />
    );
  }

  const camera: FakeCamera = {
    CameraView,
    getPermission,
    requestPermission() {
      if (status === 'undetermined') {
        status = 'granted';
      }
      return getPermission();
    },
    async openSettings() {
      status = 'granted';
    },
    subscribeToRotation: (listener) => rotationStore.subscribe((direction) => listener(direction)),
    setRotation: (direction) => rotationStore.setState(direction),
    setSample: (kind) => sampleStore.setState(kind),
    setPermission(nextStatus) {
      status = nextStatus;
    },
  };
  return camera;
}
