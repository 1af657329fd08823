import { useTranslation } from 'react-i18next';

import { useApiQuery } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useCurrentUser } from '@/lib/session';
import { useInspectionRecords, useLocalInspections } from '@/lib/upload-queue';

import { usePollInterval } from '../use-poll-interval';

interface ResumableInspection {
  id: string;
  listingName: string;
  detail: string;
}

const MAX_SERVER_INSPECTION_COUNT = 3;

/** Returns the user's running inspections: this phone's first, then those started on another phone. */
export function useResumableInspections(): ResumableInspection[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useApiQuery(
    'listInspections',
    {
      query: { status: 'in_progress', reporterId: useCurrentUser().id, limit: MAX_SERVER_INSPECTION_COUNT },
    },
    { refetchInterval: usePollInterval() },
  );
  const localInspections = useLocalInspections().filter(({ status }) => status === 'in_progress');
  // The records include inspections whose submission or discard is still queued.
  const recordIds = useInspectionRecords().map(({ id }) => id);
  const serverInspections = data?.items.filter(({ id }) => !recordIds.includes(id)) ?? [];

  return [
    ...localInspections.map(({ id, listing, capturedCount, shotCount }) => ({
      id,
      listingName: listing.name,
      detail: t('inspections.run.photoProgress', { captured: capturedCount, count: shotCount }),
    })),
    ...serverInspections.map(({ id, listing, startedAt }) => ({
      id,
      listingName: listing.name,
      detail: t('listings.resume.started', {
        day: format.formatDayInSentence(startedAt, listing.timezone),
        time: format.formatTime(startedAt, listing.timezone),
      }),
    })),
  ];
}
