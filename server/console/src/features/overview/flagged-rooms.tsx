import { Sparkles } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { formatCount } from '../../lib/format.ts';
import { EmptyState } from '../../ui/empty-state.tsx';

export function FlaggedRooms({ rooms }: { rooms: Schemas['Overview']['mostFlaggedRooms'] }): ReactElement {
  if (rooms.length === 0) {
    return (
      <EmptyState
        icon={Sparkles}
        tone="positive"
        title="Nothing flagged"
        description="No room was flagged in this period."
      />
    );
  }
  const maxFlaggedCount = Math.max(...rooms.map((room) => room.flaggedCount));

  return (
    <ol className="flex flex-col gap-4">
      {rooms.map(({ roomId, roomName, listingName, flaggedCount }) => (
        <li key={roomId}>
          <p className="truncate font-medium" title={roomName}>
            {roomName}
          </p>
          <p className="flex justify-between gap-3 text-t3 text-muted">
            <span className="truncate" title={listingName}>
              {listingName}
            </span>
            <span className="shrink-0">{formatCount(flaggedCount, 'time')}</span>
          </p>
          <div className="mt-1.5 h-1.5 rounded-full bg-fill">
            <div
              className="h-full rounded-full bg-minor-finding"
              style={{ width: `${(100 * flaggedCount) / maxFlaggedCount}%` }}
            />
          </div>
        </li>
      ))}
    </ol>
  );
}
