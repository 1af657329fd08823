import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, Button, Card, IconTile, ScreenScrollView, spacing, Stack, Text, useAnnouncement } from '@/design';
import { UnsentPhotosCallout } from '@/features/uploads/unsent-photos-callout';

import type { InspectionRun } from '../inspection-run';
import { getResultSummary } from './result-summary';
import { RoomRow } from './room-row';

interface RunSubmittedProps {
  run: InspectionRun;
  status: 'uploading' | 'waiting_to_upload' | 'submitted';
}

export function RunSubmitted({ run, status }: RunSubmittedProps): ReactElement {
  const { t } = useTranslation();
  const isOnServer = status === 'submitted';
  const title = t(`inspections.submitted.${status}`);
  useAnnouncement(title);

  return (
    <>
      <ScreenScrollView>
        <Card style={styles.summary}>
          <IconTile icon={isOnServer ? CircleCheck : CloudUpload} tone={isOnServer ? 'positive' : 'info'} size={64} />
          <Stack gap="xs">
            <Text role="heading" variant="headline" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {t(isOnServer ? `inspections.results.${getResultSummary(run)}` : 'inspections.submitted.unsentHint')}
            </Text>
          </Stack>
        </Card>
        {run.isUploadDelayed && <UnsentPhotosCallout />}
        <Card variant="rows">
          {run.rooms.map((room) => (
            <RoomRow key={room.id} room={room} />
          ))}
        </Card>
      </ScreenScrollView>
      <ActionBar>
        {isOnServer && (
          <Button
            variant="neutral"
            label={t('inspections.submitted.viewResults')}
            onPress={() =>
              router.replace({ pathname: '/inspections/[inspectionId]', params: { inspectionId: run.id } })
            }
          />
        )}
        <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xxl },
});
