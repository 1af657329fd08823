import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, Icon, MIN_TOUCH_SIZE, radius, spacing } from '@/design';
import { RoomRow } from '@/features/listings/room-row';
import type { Schemas } from '@/lib/api';

interface DraggableRoomRowProps {
  room: Schemas['SnapshotRoom'];
  index: number;
  roomCount: number;
  isDragging: boolean;
  onPress: () => void;
  onDragStart: () => void;
  onMove: (index: number) => void;
}

export function DraggableRoomRow({
  room,
  index,
  roomCount,
  isDragging,
  onPress,
  onDragStart,
  onMove,
}: DraggableRoomRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const accessibilityActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('rooms.moveUp') }] : []),
    ...(index < roomCount - 1 ? [{ name: 'moveDown', label: t('rooms.moveDown') }] : []),
  ];

  // The handle is hidden from screen readers, which reorder through the row's accessibility actions.
  return (
    <View style={[styles.card, isDragging && styles.dragging]}>
      <View style={styles.row}>
        <RoomRow
          room={room}
          onPress={onPress}
          onLongPress={onDragStart}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
        />
      </View>
      <Pressable aria-hidden tabIndex={-1} onPressIn={onDragStart} style={styles.handle}>
        <Icon icon={GripVertical} color="muted" />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { flexDirection: 'row', marginBottom: spacing.sm, borderRadius: radius.lg, backgroundColor: colors.card },
  dragging: { backgroundColor: colors.floating, boxShadow: shadows.high },
  row: { flex: 1 },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', marginLeft: -spacing.md },
}));
