/** Returns the mean gamma-encoded Rec. 601 luma of 8-bit RGBA `pixels`, from 0 to 1. */
export function getMeanLuminance(pixels: Uint8Array): number {
  const channelWeights = [0.299, 0.587, 0.114, 0];
  const lumaSum = pixels.reduce((sum, value, index) => sum + value * (channelWeights[index % 4] ?? 0), 0);
  const pixelCount = pixels.length / 4;
  return lumaSum / pixelCount / 255;
}
