import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import type { AlignedPair } from './align.ts';
import type { RgbImage } from './decode.ts';
import type { Size } from './geometry.ts';
import { cv, withMatScope } from './opencv.ts';

// Comparisons run in parallel through the pool, one per thread.
env.wasm.numThreads = 1;

const session = await InferenceSession.create(await readFile(new URL('./change-model.onnx', import.meta.url)));

/** The probability, for each pixel of an aligned pair, that it shows a change to the room and not to its lighting. */
export interface ChangeMap extends Size {
  probabilities: Float32Array;
}

/** @param overlapMask 1 for each pixel that both photos show, 0 for the others. */
export async function detectChange({ reference, check }: AlignedPair, overlapMask: Uint8Array): Promise<ChangeMap> {
  const { width, height } = check;
  const { change } = await session.run({
    reference: createImageTensor(reference),
    check: createImageTensor(check),
    overlap: new Tensor(new Float32Array(overlapMask), [1, 1, height, width]),
  });
  if (!change) throw new Error('change-model.onnx has no output named "change"');
  return { width, height, probabilities: enlargeOutput(change, check) };
}

/** Converts to planar RGB from 0 to 1. */
function createImageTensor({ data, width, height }: RgbImage): Tensor {
  const pixelCount = width * height;
  const planes = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      planes[channel * pixelCount + index] = (data[index * 3 + channel] ?? 0) / 255;
    }
  }
  return new Tensor(planes, [1, 3, height, width]);
}

function enlargeOutput({ data, dims }: Tensor, { width, height }: Size): Float32Array {
  const [, , rowCount = 0, columnCount = 0] = dims;
  return withMatScope((scope) => {
    const output = scope.add(cv.matFromArray(rowCount, columnCount, cv.CV_32FC1, data));
    cv.resize(output, output, new cv.Size(width, height));
    return output.data32F.slice();
  });
}
