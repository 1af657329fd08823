import seed from './seed-tokens.json';

export const spacing = {
  xxs: seed.dimension.x0_5,
  xs: seed.dimension.x1,
  sm: seed.dimension.x2,
  md: seed.dimension.x3,
  lg: seed.dimension.x4,
  xl: seed.dimension.x5,
  xxl: seed.dimension.x6,
  xxxl: seed.dimension.x8,
};

export type SpacingName = keyof typeof spacing;

export const radius = {
  xs: seed.radius.r1_5,
  sm: seed.radius.r2,
  md: seed.radius.r3,
  lg: seed.radius.r4,
  xl: seed.radius.r5,
  xxl: seed.radius.r6,
  pill: seed.radius.full,
};

export const durationMs = {
  fade: seed.duration.d3,
  exit: seed.duration.d3,
  enter: seed.duration.d5,
  progress: seed.duration.d6,
};

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = seed.dimension.x13;
export const MAX_SHEET_WIDTH = 560;
