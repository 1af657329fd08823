import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, MIN_TOUCH_SIZE, Row, spacing, Text, Touchable } from '@/design';
import type { Schemas } from '@/lib/api';
import { RoomCheckBadge } from '@/lib/ui/status-badges';

import { DecisionButtons } from '../decisions/decision-buttons';
import { ShotComparison } from '../shots/shot-comparison';
import { RetakeNote } from './retake-note';

interface RoomCheckCardProps {
  inspection: Schemas['Inspection'];
  roomCheck: Schemas['RoomCheck'];
}

/** A room that needs attention, with each of its photos that did not pass. */
export function RoomCheckCard({ inspection, roomCheck }: RoomCheckCardProps): ReactElement {
  const { t } = useTranslation();
  const shots = roomCheck.shots.filter(({ latestPhoto }) => latestPhoto?.comparisonStatus !== 'passed');
  const latestRetake = roomCheck.retakeRequests.findLast(({ status }) => status !== 'canceled');

  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={shots.length > 0 && styles.headerAboveCaption}>
        <Touchable
          aria-label={t('review.room.openDetails', { room: roomCheck.name })}
          onPress={() => router.navigate(`/inspections/${inspection.id}/rooms/${roomCheck.id}`)}
          style={styles.link}
        >
          <Text variant="subheading" style={styles.name}>
            {roomCheck.name}
          </Text>
          <Icon icon={ChevronRight} size={18} color="muted" />
        </Touchable>
        <RoomCheckBadge status={roomCheck.status} />
      </Row>
      {shots.map((shot) => (
        <ShotComparison key={shot.id} inspection={inspection} shot={shot} />
      ))}
      {latestRetake && <RetakeNote listing={inspection.listing} retake={latestRetake} />}
      <DecisionButtons inspection={inspection} roomCheck={roomCheck} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: 6 },
  // Cancels the card's gap and the link's padding, so the first caption reads as the room's subtitle.
  headerAboveCaption: { marginBottom: -spacing.xl },
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  name: { flexShrink: 1 },
});
