import { BedDouble, Camera, ClipboardCheck, History, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';

const FEATURES = [
  { label: 'Inspections and photo comparison', icon: Camera, needsSubscription: true },
  { label: 'Reviews, retakes and approvals', icon: ClipboardCheck, needsSubscription: true },
  { label: 'Changes to listings and reference photos', icon: BedDouble, needsSubscription: true },
  { label: 'History and its export', icon: History, needsSubscription: false },
  { label: 'Accounts and deletion requests', icon: Users, needsSubscription: false },
];

export function FeatureCard({ isCanceled }: { isCanceled: boolean }): ReactElement {
  return (
    <Card isFlush title="What your team can use">
      <ul>
        {FEATURES.map(({ label, icon, needsSubscription }) => (
          <li key={label} className="flex items-center gap-3 border-t border-divider px-5 py-2.5">
            <IconTile icon={icon} size="small" />
            <span className="grow">{label}</span>
            {isCanceled && needsSubscription ? (
              <Badge tone="critical">Paused</Badge>
            ) : (
              <Badge tone="positive">Available</Badge>
            )}
          </li>
        ))}
      </ul>
    </Card>
  );
}
