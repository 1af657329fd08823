// The functions that a thread of the comparison pool runs.
import sharp from 'sharp';
import { compareImages } from './index.ts';

export { compareImages };

/** Runs every stage once, because WebAssembly functions are compiled at their first call. */
export async function warmUpThread(): Promise<void> {
  const photo = await sharp({
    create: {
      width: 320,
      height: 240,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .jpeg()
    .toBuffer();
  await compareImages({ reference: photo, check: photo, ignoreRegions: [] });
}
