import { moveRegion, resizeRegion } from './apply-drag';

const STEP = 0.05;

/** The accessibility actions that replace dragging for screen-reader users. */
export const REGION_ADJUSTMENTS = [
  { name: 'moveLeft', adjustRegion: moveRegion, offset: { x: -STEP, y: 0 } },
  { name: 'moveRight', adjustRegion: moveRegion, offset: { x: STEP, y: 0 } },
  { name: 'moveUp', adjustRegion: moveRegion, offset: { x: 0, y: -STEP } },
  { name: 'moveDown', adjustRegion: moveRegion, offset: { x: 0, y: STEP } },
  { name: 'increaseWidth', adjustRegion: resizeRegion, offset: { x: STEP, y: 0 } },
  { name: 'decreaseWidth', adjustRegion: resizeRegion, offset: { x: -STEP, y: 0 } },
  { name: 'increaseHeight', adjustRegion: resizeRegion, offset: { x: 0, y: STEP } },
  { name: 'decreaseHeight', adjustRegion: resizeRegion, offset: { x: 0, y: -STEP } },
] as const;
