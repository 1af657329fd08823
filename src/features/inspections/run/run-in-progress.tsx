import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Card, ProgressBar, Row, ScreenScrollView, Text } from '@/design';
import { UnsentPhotosCallout } from '@/features/uploads/unsent-photos-callout';
import { SubscriptionBanner, useIsReadOnly } from '@/lib/subscription';

import { findNextRoom, type InspectionRun, type RunRoom } from '../inspection-run';
import { getResultSummary } from './result-summary';
import { RoomDetail } from './room-detail';
import { RoomRow } from './room-row';
import { RunActions } from './run-actions';

export function RunInProgress({ run }: { run: InspectionRun }): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const scrollViewRef = useRef<ScrollView>(null);
  // A selection lasts until another shot is captured. The screen then moves on to the next room.
  const [selection, setSelection] = useState<{ roomId: string; capturedCount: number }>();

  const selectedRoomId = selection?.capturedCount === run.capturedCount ? selection.roomId : undefined;
  const room = run.rooms.find(({ id }) => id === selectedRoomId) ?? findNextRoom(run);
  const otherRooms = run.rooms.filter(({ id }) => id !== room?.id);
  const headline = room
    ? t('inspections.roomPosition', { position: room.position, total: run.rooms.length })
    : t('inspections.run.readyToSubmit');

  function selectRoom({ id }: RunRoom): void {
    setSelection({ roomId: id, capturedCount: run.capturedCount });
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
        {isReadOnly && <SubscriptionBanner />}
        {run.isUploadDelayed && <UnsentPhotosCallout />}
        <Card>
          <Row wrap justify="space-between">
            <Text role="heading" variant="headline" tabular>
              {headline}
            </Text>
            <Text variant="detail" color="muted" tabular>
              {t('inspections.run.photoProgress', { captured: run.capturedCount, count: run.shotCount })}
            </Text>
          </Row>
          <ProgressBar value={run.capturedCount / run.shotCount} label={headline} />
          {room ? (
            <RoomDetail run={run} room={room} />
          ) : (
            <Text color="muted">{t(`inspections.results.${getResultSummary(run)}`)}</Text>
          )}
        </Card>
        {otherRooms.length > 0 && (
          <Card variant="rows">
            {otherRooms.map((otherRoom) => (
              <RoomRow key={otherRoom.id} room={otherRoom} onPress={() => selectRoom(otherRoom)} />
            ))}
          </Card>
        )}
        {!room && !isReadOnly && (
          <Text variant="detail" color="muted" align="center">
            {t('inspections.run.openRoomHint')}
          </Text>
        )}
      </ScreenScrollView>
      {!isReadOnly && <RunActions run={run} room={room} />}
    </>
  );
}
