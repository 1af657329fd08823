import type { Size } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';

/** Added to 8-bit luma before the logarithm, so that noise in dark areas is not amplified. */
const LUMA_OFFSET = 16;
/** Sobel magnitude of log luma below which a gradient is mostly noise or smooth shading. */
const NOISE_GRADIENT = 0.15;
const CONTRAST_WINDOW = 3;
const MIN_EDGE_ENERGY = 0.1;

const LOG_LUMA_TABLE = Float32Array.from({ length: 256 }, (_, luma) => Math.log(luma + LUMA_OFFSET));

/** Gradients divided by the local contrast: about unit length on any edge and 0 elsewhere, in any lighting. */
export interface EdgeMap extends Size {
  gradientX: Float32Array;
  gradientY: Float32Array;
}

export function isEdge(gradientX: number, gradientY: number): boolean {
  return gradientX * gradientX + gradientY * gradientY >= MIN_EDGE_ENERGY;
}

/** In log luma, a change of exposure is a constant offset. */
export function computeLogLuma(scope: MatScope, rgb: Mat): Mat {
  const logLuma = scope.createMat();
  cv.cvtColor(rgb, logLuma, cv.COLOR_RGB2GRAY);
  cv.LUT(logLuma, scope.add(cv.matFromArray(1, 256, cv.CV_32FC1, LOG_LUMA_TABLE)), logLuma);
  return logLuma;
}

/** Computes the edges of logLuma after reducing it to size. */
export function computeEdgeMap(logLuma: Mat, size: Size): EdgeMap {
  return withMatScope((scope) => {
    const reduced = scope.createMat();
    const gradientX = scope.createMat();
    const gradientY = scope.createMat();
    const contrast = scope.createMat();
    cv.resize(logLuma, reduced, size, 0, 0, cv.INTER_AREA);
    cv.Sobel(reduced, gradientX, cv.CV_32F, 1, 0);
    cv.Sobel(reduced, gradientY, cv.CV_32F, 0, 1);
    cv.magnitude(gradientX, gradientY, contrast);
    cv.blur(contrast, contrast, new cv.Size(CONTRAST_WINDOW, CONTRAST_WINDOW));
    contrast.convertTo(contrast, cv.CV_32F, 1, NOISE_GRADIENT);
    cv.divide(gradientX, contrast, gradientX);
    cv.divide(gradientY, contrast, gradientY);
    return { ...size, gradientX: gradientX.data32F.slice(), gradientY: gradientY.data32F.slice() };
  });
}

/** Returns the fraction of pixels that lie on an edge. */
export function measureEdgeDensity({ gradientX, gradientY }: EdgeMap): number {
  return gradientX.filter((x, index) => isEdge(x, gradientY[index] ?? 0)).length / gradientX.length;
}

/** Returns the normalized correlation of two edge maps of one size: 1 if identical, near 0 if unrelated. */
export function correlateEdgeMaps(first: EdgeMap, second: EdgeMap): number {
  return (
    computeDotProduct(first, second) /
    Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second) + 1)
  );
}

function computeDotProduct(first: EdgeMap, second: EdgeMap): number {
  let sum = 0;
  for (let index = 0; index < first.gradientX.length; index++) {
    sum += (first.gradientX[index] ?? 0) * (second.gradientX[index] ?? 0);
    sum += (first.gradientY[index] ?? 0) * (second.gradientY[index] ?? 0);
  }
  return sum;
}
