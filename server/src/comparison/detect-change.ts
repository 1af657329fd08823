import type { AlignedPair } from './align.ts';
import type { RgbImage } from './decode.ts';
import type { Size } from './geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from './opencv.ts';

const LIGHTING_WINDOW_SIZE = 101;
const TOLERANCE_WINDOW_SIZE = 7;
const CERTAIN_DIFFERENCE = 22;
const LOG_TABLE = Array.from({ length: 256 }, (_, value) => 60 * Math.log(value / 16 + 1));
const OPPONENT_MATRIX = [0.3, 0.6, 0.1, 2.5, -2.5, 0, 1, 1, -2];

/** The probability, for each pixel of an aligned pair, that it shows a change to the room. */
export interface ChangeMap extends Size {
  probabilities: Float32Array;
}

export async function detectChange({ reference, check }: AlignedPair, overlapMask: Uint8Array): Promise<ChangeMap> {
  return withMatScope((scope) => {
    const referenceColor = convertToLogOpponent(scope, reference);
    const checkColor = convertToLogOpponent(scope, check);
    const lighting = scope.createMat();
    cv.addWeighted(checkColor, 1, referenceColor, -1, 128, lighting, cv.CV_8U);
    cv.medianBlur(lighting, lighting, LIGHTING_WINDOW_SIZE);
    cv.addWeighted(referenceColor, 1, lighting, 1, -128, referenceColor, cv.CV_32F);

    const excess = measureExcess(scope, checkColor, referenceColor);
    cv.max(excess, measureExcess(scope, referenceColor, checkColor), excess);
    cv.transform(excess, excess, scope.add(cv.matFromArray(1, 3, cv.CV_32FC1, [0.4, 0.6, 0.6])));
    cv.blur(excess, excess, new cv.Size(9, 9));
    const probabilities = excess.data32F.map((value, index) =>
      overlapMask[index] ? Math.min(1, value / CERTAIN_DIFFERENCE) : 0,
    );
    return { width: check.width, height: check.height, probabilities };
  });
}

function convertToLogOpponent(scope: MatScope, image: RgbImage): Mat {
  const color = scope.add(cv.matFromArray(image.height, image.width, cv.CV_8UC3, image.data));
  cv.LUT(color, scope.add(cv.matFromArray(1, 256, cv.CV_32FC1, LOG_TABLE)), color);
  cv.transform(color, color, scope.add(cv.matFromArray(3, 3, cv.CV_32FC1, OPPONENT_MATRIX)));
  return color;
}

/** Returns how far each value of image lies outside the range of other within TOLERANCE_WINDOW_SIZE. */
function measureExcess(scope: MatScope, image: Mat, other: Mat): Mat {
  const kernel = scope.add(
    cv.getStructuringElement(cv.MORPH_RECT, new cv.Size(TOLERANCE_WINDOW_SIZE, TOLERANCE_WINDOW_SIZE)),
  );
  const [minimum, maximum, excess] = [scope.createMat(), scope.createMat(), scope.createMat()];
  cv.erode(other, minimum, kernel);
  cv.dilate(other, maximum, kernel);
  cv.max(image, minimum, excess);
  cv.min(excess, maximum, excess);
  cv.absdiff(image, excess, excess);
  return excess;
}
