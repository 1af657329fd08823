import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { TONE_CLASSES, type Tone } from './tones.ts';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <span
      className={clsx(
        'inline-flex h-6 items-center rounded-r1_5 px-2 text-t2 font-medium whitespace-nowrap',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}
