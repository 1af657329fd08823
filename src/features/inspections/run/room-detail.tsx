import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, spacing, Text } from '@/design';
import { useIsReadOnly } from '@/lib/subscription';

import { getFlaggedShots, type InspectionRun, type RunRoom } from '../inspection-run';
import { openCameraForShots } from '../open-camera';
import { RoomProblemReports } from '../problems/room-problem-reports';
import { FlaggedShot } from './flagged-shot';
import { RunRoomBadge } from './run-room-badge';
import { ShotGrid } from './shot-grid';

export function RoomDetail({ run, room }: { run: InspectionRun; room: RunRoom }): ReactElement {
  const isReadOnly = useIsReadOnly();

  return (
    <>
      <Row wrap justify="space-between" style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.name}>
          {room.name}
        </Text>
        {room.status !== 'pending' && <RunRoomBadge status={room.status} />}
      </Row>
      {room.status === 'flagged' ? (
        getFlaggedShots(room).map((shot) => <FlaggedShot key={shot.reference.id} shot={shot} />)
      ) : (
        <ShotGrid shots={room.shots} disabled={isReadOnly} onSelect={(shot) => openCameraForShots(run, [shot])} />
      )}
      <RoomProblemReports run={run} room={room} isReadOnly={isReadOnly} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  name: { flexShrink: 1 },
});
