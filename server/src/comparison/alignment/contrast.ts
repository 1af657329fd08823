import type { RgbImage } from '../decode.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';

/** The value of a contrast image where the photo has no detail. */
export const NEUTRAL_CONTRAST = 128;
const CONTRAST_GAIN = 40;
const DEFAULT_WINDOW_SIZE = 13;
/** Deviation of log luma below which detail is mostly sensor noise, and is not amplified. */
const NOISE_DEVIATION = 0.025;
/** Added to 8-bit intensity before the logarithm, which would otherwise amplify the noise of dark areas. */
const INTENSITY_OFFSET = 16;
/** Furnished rooms measure 16 or more, a noisy plain wall about 5. */
const MIN_DETAIL_RMS = 11;

const LOG_TABLE = Array.from({ length: 256 }, (_, intensity) => Math.log(intensity + INTENSITY_OFFSET));

/** Converts each channel of an 8-bit image to its logarithm, in which a change of lighting is an offset. */
export function convertToLogIntensity(scope: MatScope, image: Mat): Mat {
  const logIntensity = scope.createMat();
  cv.LUT(image, scope.add(cv.matFromArray(1, 256, cv.CV_32FC1, LOG_TABLE)), logIntensity);
  return logIntensity;
}

export interface PreparedPhoto {
  image: RgbImage;
  /** The result of normalizeContrast for image. */
  contrast: Mat;
}

/** Returns an 8-bit image of local detail divided by local contrast, which looks much the same in any lighting. */
export function normalizeContrast(scope: MatScope, image: RgbImage, windowSize = DEFAULT_WINDOW_SIZE): Mat {
  const luma = scope.add(cv.matFromArray(image.height, image.width, cv.CV_8UC3, image.data));
  cv.cvtColor(luma, luma, cv.COLOR_RGB2GRAY);
  const logLuma = convertToLogIntensity(scope, luma);

  const window = new cv.Size(windowSize, windowSize);
  const localMean = scope.createMat();
  cv.blur(logLuma, localMean, window);

  const localDeviation = scope.createMat();
  cv.absdiff(logLuma, localMean, localDeviation);
  cv.blur(localDeviation, localDeviation, window);
  localDeviation.convertTo(localDeviation, cv.CV_32F, 1, NOISE_DEVIATION);

  const contrast = scope.createMat();
  cv.subtract(logLuma, localMean, contrast);
  cv.divide(contrast, localDeviation, contrast);
  contrast.convertTo(contrast, cv.CV_8U, CONTRAST_GAIN, NEUTRAL_CONTRAST);
  return contrast;
}

/** Reports whether a contrast image has too little detail to align by, as a plain wall has. */
export function isFeatureless(contrast: Mat): boolean {
  return withMatScope((scope) => {
    const detail = scope.createMat();
    // Halving the resolution averages sensor noise out.
    cv.pyrDown(contrast, detail);
    detail.convertTo(detail, cv.CV_32F, 1, -NEUTRAL_CONTRAST);
    return cv.norm(detail) / Math.sqrt(detail.total()) < MIN_DETAIL_RMS;
  });
}
