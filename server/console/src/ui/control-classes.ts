import { clsx } from 'clsx';

const BUTTON_VARIANT_CLASSES = {
  brand: 'bg-brand-fill text-white hover:bg-brand-fill-pressed',
  critical: 'bg-critical-fill text-white hover:bg-critical-fill-pressed',
  neutral: 'bg-fill text-text hover:bg-fill-pressed',
  plain: 'text-muted hover:bg-fill hover:text-text',
};

export type ButtonVariant = keyof typeof BUTTON_VARIANT_CLASSES;

export function getButtonClasses(variant: ButtonVariant = 'neutral'): string {
  return clsx(
    'inline-flex h-10 shrink-0 items-center justify-center gap-2 rounded-r2 px-4 font-medium whitespace-nowrap',
    'transition-colors active:scale-98 disabled:bg-fill disabled:text-disabled pointer-coarse:h-11',
    BUTTON_VARIANT_CLASSES[variant],
  );
}

// Touch devices get 16 px text because iOS zooms in on a focused field with less.
export const INPUT_CLASSES = clsx(
  'h-10 w-full min-w-0 rounded-r2 border border-field-border bg-card px-3 -outline-offset-1',
  'placeholder:text-placeholder aria-invalid:border-critical aria-invalid:outline-critical',
  'pointer-coarse:h-11 pointer-coarse:text-t5',
);
