import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/design';
import type { Schemas } from '@/lib/api';
import { useIsWaitingToUpload } from '@/lib/upload-queue';

function formatDuration(t: TFunction, minutes: number): string {
  if (minutes < 2 * minutesInHour) return t('review.notices.minutes', { value: minutes });
  if (minutes < 2 * minutesInDay) return t('review.notices.hours', { value: Math.round(minutes / minutesInHour) });
  return t('review.notices.days', { value: Math.round(minutes / minutesInDay) });
}

function getLatePhotos({ shots }: Schemas['RoomCheck']): Schemas['CheckPhoto'][] {
  return shots.flatMap(({ photos }) => photos).filter(({ isLate }) => isLate);
}

export function InspectionNotices({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation();
  const isWaitingToUpload = useIsWaitingToUpload(inspection.id);
  const { listing, roomChecks, clockOffsetMinutes, isSnapshotOutdated, actions } = inspection;
  const lateRoomChecks = roomChecks.filter((roomCheck) => getLatePhotos(roomCheck).length > 0);

  return (
    <>
      {isWaitingToUpload && (
        <Callout
          tone="info"
          icon={CloudUpload}
          message={t('review.notices.waitingToUpload')}
          onPress={() => router.navigate('/uploads')}
        />
      )}
      {listing.deletedAt !== null && <Callout tone="neutral" message={t('review.notices.listingDeleted')} />}
      {isSnapshotOutdated && (
        <Callout
          tone={actions.canReview ? 'warning' : 'neutral'}
          icon={Images}
          message={t('review.notices.snapshotOutdated')}
        />
      )}
      {clockOffsetMinutes !== null && (
        <Callout
          tone="warning"
          icon={ClockAlert}
          message={t(clockOffsetMinutes > 0 ? 'review.notices.clockAhead' : 'review.notices.clockBehind', {
            duration: formatDuration(t, Math.abs(clockOffsetMinutes)),
          })}
        />
      )}
      {lateRoomChecks.length > 0 && (
        <Callout
          tone="neutral"
          message={t('review.notices.latePhotos', {
            count: lateRoomChecks.flatMap(getLatePhotos).length,
            rooms: lateRoomChecks.map(({ name }) => name).join(', '),
          })}
        />
      )}
    </>
  );
}
