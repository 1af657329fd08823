import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, confirmAction, showToast } from '@/design';
import { useQueueAction } from '@/features/uploads/use-queue-action';
import type { Schemas } from '@/lib/api';
import { useCurrentUser } from '@/lib/session';
import { useIsReadOnly } from '@/lib/subscription';
import { startInspection, useInspectionRecords, useUploadQueue, type SnapshotListing } from '@/lib/upload-queue';

interface StartInspectionBarProps {
  /** A listing stored for offline use has no `runningInspections`. */
  listing: SnapshotListing & Partial<Pick<Schemas['Listing'], 'runningInspections'>>;
}

function openRun(inspectionId: string): void {
  router.navigate({ pathname: '/inspections/[inspectionId]/run', params: { inspectionId } });
}

export function StartInspectionBar({ listing }: StartInspectionBarProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const queue = useUploadQueue();
  const isReadOnly = useIsReadOnly();
  const { isPending, runAction } = useQueueAction();
  const records = useInspectionRecords().filter((record) => record.listing.id === listing.id);

  const { runningInspections = [] } = listing;
  const colleague = runningInspections.find(({ reporter }) => reporter.id !== user.id)?.reporter;
  // The phone's record takes precedence: the server still lists an inspection whose submission is queued.
  const ownInspection =
    records.find(({ status }) => status === 'in_progress') ??
    runningInspections.find(
      ({ id, reporter }) => reporter.id === user.id && !records.some((record) => record.id === id),
    );

  async function startNewInspection(): Promise<void> {
    const isConfirmed =
      !colleague ||
      (await confirmAction({
        title: t('inspections.start.colleagueTitle'),
        message: t('inspections.start.colleagueMessage', { name: colleague.displayName }),
        confirmLabel: t('inspections.start.colleagueConfirm'),
      }));
    if (isConfirmed) openRun(await startInspection(queue, listing));
  }

  function handlePress(): void {
    if (isReadOnly) showToast(t('inspections.start.readOnly'), 'critical');
    else if (ownInspection) openRun(ownInspection.id);
    else if (!listing.isReferenceSetComplete) showToast(t('errors.codes.references_incomplete'), 'critical');
    else runAction(startNewInspection);
  }

  return (
    <ActionBar>
      <Button
        icon={Camera}
        label={t(ownInspection ? 'inspections.start.resume' : 'inspections.start.start')}
        isLoading={isPending}
        onPress={handlePress}
      />
    </ActionBar>
  );
}
