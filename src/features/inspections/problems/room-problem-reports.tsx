import { router } from 'expo-router';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Inset, Row, spacing, Text, TextButton } from '@/design';

import type { InspectionRun, RunRoom } from '../inspection-run';
import { PROBLEM_KIND_STYLES } from './problem-kinds';

interface RoomProblemReportsProps {
  run: InspectionRun;
  room: RunRoom;
  isReadOnly: boolean;
}

export function RoomProblemReports({ run, room, isReadOnly }: RoomProblemReportsProps): ReactElement {
  const { t } = useTranslation();

  function openForm(): void {
    router.navigate({
      pathname: '/inspections/[inspectionId]/problem',
      params: { inspectionId: run.id, roomId: room.id },
    });
  }

  return (
    <>
      {room.problemReports.map(({ id, kind, note }) => (
        <Inset key={id}>
          <Row gap="md">
            <IconTile {...PROBLEM_KIND_STYLES[kind]} size={32} />
            <View style={styles.text}>
              <Text variant="detail" weight="bold">
                {t(`inspections.problem.kinds.${kind}`)}
              </Text>
              <Text variant="detail" color="muted">
                {note || t('inspections.problem.attachedPhoto')}
              </Text>
            </View>
          </Row>
        </Inset>
      ))}
      {!isReadOnly && (
        <View style={styles.action}>
          <TextButton icon={MessageSquarePlus} label={t('inspections.problem.add')} onPress={openForm} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  // The negative margin keeps a 44-point touch target from increasing the card's padding.
  action: { alignItems: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
