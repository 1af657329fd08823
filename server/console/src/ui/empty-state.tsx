import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from './icon-tile.tsx';
import type { Tone } from './tones.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  /** The action that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <div className="flex flex-col items-center gap-4 px-6 py-12 text-center">
      <IconTile icon={icon} tone={tone} />
      <div role={tone === 'critical' ? 'alert' : 'status'} className="max-w-sm">
        <p className="text-t5 font-bold">{title}</p>
        <p className="mt-1 text-balance text-muted">{description}</p>
      </div>
      {children}
    </div>
  );
}
