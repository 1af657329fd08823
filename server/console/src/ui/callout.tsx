import { clsx } from 'clsx';
import { CircleAlert, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { TONE_CLASSES } from './tones.ts';

const ICON_BY_TONE = { neutral: Info, warning: TriangleAlert, critical: CircleAlert };

export function Callout({ tone, children }: { tone: keyof typeof ICON_BY_TONE; children: ReactNode }): ReactElement {
  const Icon = ICON_BY_TONE[tone];

  return (
    <div
      role={tone === 'critical' ? 'alert' : 'status'}
      className={clsx('flex gap-2.5 rounded-r3 px-4 py-3', TONE_CLASSES[tone])}
    >
      <Icon className="mt-px size-4 shrink-0" />
      <p className="min-w-0 wrap-anywhere">{children}</p>
    </div>
  );
}
