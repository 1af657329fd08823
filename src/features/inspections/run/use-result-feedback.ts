import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services';

import { getFlaggedShots, type RunRoom } from '../inspection-run';

function describeResult(t: TFunction, room: RunRoom, status: 'passed' | 'flagged'): string {
  const findings = getFlaggedShots(room).flatMap(({ photo }) => photo?.result?.findings ?? []);
  const labels = new Set(findings.map(({ label }) => t(`inspections.findings.${label}`)));
  return [`${room.name}: ${t(`status.roomCheck.${status}`)}`, ...labels].join('. ');
}

/** Vibrates and informs the screen reader when a room's result arrives. The first `rooms` are the baseline. */
export function useResultFeedback(rooms: RunRoom[] | undefined): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const previousRooms = useRef(rooms);

  useEffect(() => {
    for (const room of rooms ?? []) {
      const { id, status } = room;
      const previousStatus = previousRooms.current?.find((previous) => previous.id === id)?.status ?? status;
      if (status !== previousStatus && (status === 'passed' || status === 'flagged')) {
        haptics.playFeedback(status === 'passed' ? 'success' : 'warning');
        AccessibilityInfo.announceForAccessibility(describeResult(t, room, status));
      }
    }
    previousRooms.current = rooms;
  }, [rooms, haptics, t]);
}
