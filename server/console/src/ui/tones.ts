export const TONE_CLASSES = {
  neutral: 'bg-neutral-tint text-on-neutral-tint',
  brand: 'bg-brand-tint text-on-brand-tint',
  positive: 'bg-positive-tint text-on-positive-tint',
  warning: 'bg-warning-tint text-on-warning-tint',
  critical: 'bg-critical-tint text-on-critical-tint',
  info: 'bg-info-tint text-on-info-tint',
};

export type Tone = keyof typeof TONE_CLASSES;
