import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  Chip,
  ChipRow,
  navigateBack,
  showToast,
  spacing,
  Stack,
  Text,
  useDiscardGuard,
  useLayout,
  type Box,
} from '@/design';
import { getErrorMessage, LIMITS, useApiMutation, type Schemas } from '@/lib/api';
import { useIsReadOnly } from '@/lib/subscription';

import { RegionCanvas } from './region-canvas';

interface RegionEditorProps {
  listingId: string;
  roomId: string;
  shot: Schemas['SnapshotShot'];
}

const MAX_REGION_COUNT = LIMITS.updateReferenceShot.ignoreRegions.maxItems;
const DEFAULT_REGION = { x: 0.35, y: 0.35, w: 0.3, h: 0.3 };

export function RegionEditor({ listingId, roomId, shot }: RegionEditorProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const isReadOnly = useIsReadOnly();
  const [editedRegions, setEditedRegions] = useState<Box[]>();
  const regions = editedRegions ?? shot.ignoreRegions;
  const { allowLeave } = useDiscardGuard(regions !== shot.ignoreRegions);
  const saveMutation = useApiMutation('updateReferenceShot', {
    onSuccess: () => {
      allowLeave();
      showToast(t('rooms.ignoreRegions.saved'));
      navigateBack();
    },
  });

  function changeRegions(nextRegions: Box[]): void {
    if (nextRegions.length <= MAX_REGION_COUNT) setEditedRegions(nextRegions);
    else showToast(t('rooms.ignoreRegions.limitReached', { max: MAX_REGION_COUNT }), 'info');
  }

  return (
    <>
      <Stack style={[styles.content, { paddingHorizontal: gutter }]}>
        <Text variant="detail" color="muted" align="center">
          {t('rooms.ignoreRegions.instructions')}
        </Text>
        <RegionCanvas shot={shot} regions={regions} onChange={changeRegions} />
        <ChipRow>
          <Chip
            icon={Plus}
            label={t('rooms.ignoreRegions.add')}
            onPress={() => changeRegions([...regions, { ...DEFAULT_REGION }])}
          />
          {regions.map((region, index) => (
            <Chip
              key={index}
              label={t('rooms.ignoreRegions.name', { number: index + 1 })}
              accessibilityLabel={t('rooms.ignoreRegions.remove', { number: index + 1 })}
              trailingIcon={X}
              isSelected
              onPress={() => changeRegions(regions.filter((other) => other !== region))}
            />
          ))}
        </ChipRow>
      </Stack>
      <ActionBar error={saveMutation.isError ? getErrorMessage(saveMutation.error) : undefined}>
        <Button
          label={t('common.save')}
          disabled={isReadOnly}
          isLoading={saveMutation.isPending}
          onPress={() =>
            saveMutation.mutate({ path: { listingId, roomId, shotId: shot.id }, body: { ignoreRegions: regions } })
          }
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingBottom: spacing.lg },
});
