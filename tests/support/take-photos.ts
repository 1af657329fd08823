import { pressButton } from './press-button';

/** Presses the shutter `photoCount` times, each once the previous photo is saved. */
export async function takePhotos(photoCount: number): Promise<void> {
  for (let index = 0; index < photoCount; index += 1) {
    await pressButton('Take photo');
  }
}
