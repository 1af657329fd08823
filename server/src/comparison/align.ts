import { estimateSamplingMap } from './alignment/dense-flow.ts';
import { computeEdgeMap, computeLogLuma, correlateEdgeMaps, measureEdgeDensity } from './alignment/edge-map.ts';
import { estimateHomography } from './alignment/homography.ts';
import type { RgbImage } from './decode.ts';
import { cv, withMatScope } from './opencv.ts';
const USE_ORB = 1;
export function alignPhotos(reference: RgbImage, check: RgbImage) {
  return withMatScope((scope) => {
    const t0 = performance.now();
    const r = scope.add(cv.matFromArray(reference.height, reference.width, cv.CV_8UC3, reference.data));
    const c = scope.add(cv.matFromArray(check.height, check.width, cv.CV_8UC3, check.data));
    const rl = computeLogLuma(scope, r),
      cl = computeLogLuma(scope, c);
    const found = USE_ORB ? estimateHomography(rl, cl) : null;
    const t1 = performance.now();
    const map = estimateSamplingMap(
      scope,
      rl,
      cl,
      found ?? [1, 0, (check.width - reference.width) / 2, 0, 1, (check.height - reference.height) / 2, 0, 0, 1],
    );
    const t2 = performance.now();
    const w = scope.createMat();
    cv.remap(r, w, map, scope.createMat(), cv.INTER_LINEAR, cv.BORDER_REPLICATE);
    const size = { width: check.width >> 1, height: check.height >> 1 };
    const a = computeEdgeMap(computeLogLuma(scope, w), size),
      b = computeEdgeMap(cl, size);
    return {
      found,
      a,
      b,
      density: measureEdgeDensity(b),
      correlation: correlateEdgeMaps(a, b),
      warped: w.data.slice(),
      map: map.data32F.slice(),
      tg: t1 - t0,
      td: t2 - t1,
    };
  });
}
