import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { Badge } from '../../ui/badge.tsx';

export function UserStatusBadge({ user }: { user: Schemas['User'] }): ReactElement {
  if (!user.active) return <Badge tone="neutral">Deactivated</Badge>;
  if (user.deletionRequestedAt) return <Badge tone="warning">Deletion requested</Badge>;
  if (!user.temporaryPasswordExpiresAt) return <Badge tone="positive">Active</Badge>;
  if (isPast(user.temporaryPasswordExpiresAt)) return <Badge tone="critical">Password expired</Badge>;
  return <Badge tone="info">Temporary password</Badge>;
}
