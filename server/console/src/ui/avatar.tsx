import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TONE_CLASSES, type Tone } from './tones.ts';

export function Avatar({ name, tone = 'brand' }: { name: string; tone?: Tone }): ReactElement {
  const initials = name.split(/\s+/, 2).map(([initial]) => initial);

  return (
    <span
      aria-hidden
      className={clsx(
        'grid size-8 shrink-0 place-items-center rounded-full text-t2 font-bold uppercase',
        TONE_CLASSES[tone],
      )}
    >
      {initials.join('')}
    </span>
  );
}
