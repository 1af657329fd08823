// Aligns training pairs with the production aligner. Writes <id>.map for each pair that has none: little-endian
// float32 [height / MAP_STRIDE][width / MAP_STRIDE][x, y], the 0-1 reference position at the center of each cell of
// the check photo at the working resolution. The file is empty if the pair cannot be aligned without rotation.
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { alignPhotos } from '../src/comparison/align.ts';
import type { SamplingMap } from '../src/comparison/alignment/sampling-map.ts';
import { decodePhoto } from '../src/comparison/decode.ts';
import { IDENTITY_TRANSFORM } from '../src/comparison/geometry.ts';
import { cv, withMatScope } from '../src/comparison/opencv.ts';
import { readPairManifest, resolveArgumentPath } from './pair-manifest.ts';

const MAP_STRIDE = 4;

function encodeSamplingMap({ width, height, positions }: SamplingMap): Uint8Array {
  return withMatScope((scope) => {
    const map = scope.add(cv.matFromArray(height, width, cv.CV_32FC2, positions));
    cv.resize(map, map, new cv.Size(width / MAP_STRIDE, height / MAP_STRIDE), 0, 0, cv.INTER_AREA);
    return map.data.slice();
  });
}

const [manifestPath, outputDirectory] = process.argv.slice(2).map(resolveArgumentPath);
if (!manifestPath || !outputDirectory) {
  console.error('Usage: npm run align:images -- <manifest> <outputDirectory>');
  process.exit(2);
}

await mkdir(outputDirectory, { recursive: true });
for (const { id, reference, check } of await readPairManifest(manifestPath)) {
  const outputPath = join(outputDirectory, `${id}.map`);
  if (existsSync(outputPath)) continue;

  const pair = await alignPhotos(
    await decodePhoto(await readFile(reference)),
    await decodePhoto(await readFile(check)),
  );
  const content = pair?.inverseRotation === IDENTITY_TRANSFORM ? encodeSamplingMap(pair.samplingMap) : '';
  // An interrupted run must leave no partial file for the next run to skip.
  await writeFile(`${outputPath}.tmp`, content);
  await rename(`${outputPath}.tmp`, outputPath);
}
