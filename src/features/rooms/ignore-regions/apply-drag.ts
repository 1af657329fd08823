import type { Box } from '@/design';

/** A position or offset in 0–1 coordinates of the photo. */
interface Point {
  x: number;
  y: number;
}

export interface Drag {
  start: Point;
  end: Point;
}

const MIN_REGION_SIZE = 0.04;
const RESIZE_HANDLE_RADIUS = 0.07;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function isOnResizeHandle(region: Box, { x, y }: Point): boolean {
  return Math.hypot(region.x + region.w - x, region.y + region.h - y) <= RESIZE_HANDLE_RADIUS;
}

function containsPoint(region: Box, { x, y }: Point): boolean {
  return x >= region.x && x <= region.x + region.w && y >= region.y && y <= region.y + region.h;
}

export function resizeRegion(region: Box, offset: Point): Box {
  return {
    ...region,
    w: clampValue(region.w + offset.x, MIN_REGION_SIZE, 1 - region.x),
    h: clampValue(region.h + offset.y, MIN_REGION_SIZE, 1 - region.y),
  };
}

export function moveRegion(region: Box, offset: Point): Box {
  return {
    ...region,
    x: clampValue(region.x + offset.x, 0, 1 - region.w),
    y: clampValue(region.y + offset.y, 0, 1 - region.h),
  };
}

function createRegion({ start, end }: Drag): Box {
  const x = Math.max(0, Math.min(start.x, end.x));
  const y = Math.max(0, Math.min(start.y, end.y));
  return { x, y, w: Math.min(1, Math.max(start.x, end.x)) - x, h: Math.min(1, Math.max(start.y, end.y)) - y };
}

/** A drag from a region's bottom-right corner resizes it, one from inside moves it, and any other adds a region. */
export function applyDrag(regions: Box[], drag: Drag): Box[] {
  const offset = { x: drag.end.x - drag.start.x, y: drag.end.y - drag.start.y };
  const resized = regions.findLast((region) => isOnResizeHandle(region, drag.start));
  if (resized) return regions.map((region) => (region === resized ? resizeRegion(region, offset) : region));

  const moved = regions.findLast((region) => containsPoint(region, drag.start));
  if (moved) return regions.map((region) => (region === moved ? moveRegion(region, offset) : region));

  const created = createRegion(drag);
  return Math.min(created.w, created.h) < MIN_REGION_SIZE ? regions : [...regions, created];
}
