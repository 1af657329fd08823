import type { ReactElement } from 'react';
import { Avatar } from './avatar.tsx';

interface PersonSummaryProps {
  person: { displayName: string; email: string; active?: boolean };
  isCurrentUser?: boolean;
}

export function PersonSummary({ person, isCurrentUser }: PersonSummaryProps): ReactElement {
  return (
    <span className="flex items-center gap-3 text-left">
      <Avatar name={person.displayName} tone={person.active === false ? 'neutral' : 'brand'} />
      <span className="min-w-0 wrap-anywhere">
        <span className="block font-medium">
          <bdi>{person.displayName}</bdi>
          {isCurrentUser && <span className="font-normal text-muted"> (you)</span>}
        </span>
        <span className="block text-t3 text-muted">{person.email}</span>
      </span>
    </span>
  );
}
