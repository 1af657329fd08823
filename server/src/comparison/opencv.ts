import { createRequire } from 'node:module';
import type * as OpenCv from '@techstark/opencv-js';

// The module object is a thenable that resolves to itself, so a loader that awaits it never returns.
export const cv: typeof OpenCv = createRequire(import.meta.url)('@techstark/opencv-js');

await new Promise<void>((resolve) => {
  Object.assign(cv, { onRuntimeInitialized: resolve });
});

// The package's declarations omit this method.
declare module '@techstark/opencv-js' {
  interface Feature2D {
    compute(image: OpenCv.Mat, keypoints: OpenCv.KeyPointVector, descriptors: OpenCv.Mat): void;
  }
}

export type Mat = OpenCv.Mat;

interface Deletable {
  delete(): void;
}

/** Owns OpenCV objects, which live in WebAssembly memory and are not garbage collected. */
export interface MatScope {
  add<T extends Deletable>(object: T): T;
  createMat(): Mat;
}

/** Runs callback, then deletes every object that it added to the scope. */
export function withMatScope<T>(callback: (scope: MatScope) => T): T {
  const objects: Deletable[] = [];
  const scope: MatScope = {
    add(object) {
      objects.push(object);
      return object;
    },
    createMat: () => scope.add(new cv.Mat()),
  };
  try {
    return callback(scope);
  } finally {
    for (const object of objects) object.delete();
  }
}
