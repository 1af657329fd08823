import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { TONE_CLASSES, type Tone } from './tones.ts';

const SIZE_CLASSES = { small: 'size-8 rounded-r2', large: 'size-12 rounded-r3_5' };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZE_CLASSES;
}

export function IconTile({ icon: Icon, tone = 'neutral', size = 'large' }: IconTileProps): ReactElement {
  return (
    <span className={clsx('grid shrink-0 place-items-center', SIZE_CLASSES[size], TONE_CLASSES[tone])}>
      <Icon className="size-1/2" />
    </span>
  );
}
