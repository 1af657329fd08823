import Hammer from 'lucide-react-native/icons/hammer';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PackageOpen from 'lucide-react-native/icons/package-open';

import type { IconComponent, Tone } from '@/design';
import type { ProblemKind } from '@/lib/upload-queue';

export const PROBLEM_KINDS = ['note', 'damage', 'lost_item', 'low_supplies'] as const satisfies ProblemKind[];

/** The label of each kind is `inspections.problem.kinds.<kind>`. */
export const PROBLEM_KIND_STYLES: Record<ProblemKind, { icon: IconComponent; tone: Tone }> = {
  note: { icon: MessageSquareText, tone: 'neutral' },
  damage: { icon: Hammer, tone: 'critical' },
  lost_item: { icon: Luggage, tone: 'info' },
  low_supplies: { icon: PackageOpen, tone: 'warning' },
};
