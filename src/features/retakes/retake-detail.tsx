import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Photo, Screen, ScreenScrollView, spacing, Stack, Text } from '@/design';
import type { Schemas } from '@/lib/api';
import { useReferenceSource } from '@/lib/upload-queue';

import { RetakeCard } from './retake-card';

/** The second pane of the inbox on tablets. */
export function RetakeDetail({ retake }: { retake: Schemas['RetakeRequest'] }): ReactElement {
  const { t } = useTranslation();
  const getSource = useReferenceSource();

  return (
    <Screen header="back" title={retake.listing.name}>
      <ScreenScrollView>
        <RetakeCard retake={retake} />
        <Card title={t('retakes.referencesTitle')}>
          <View style={styles.grid}>
            {retake.room.shots.map((shot) => (
              <Stack key={shot.id} gap="xs" style={styles.cell}>
                <Photo source={getSource(shot.mediaKey, 'medium')} aspectRatio={shot.width / shot.height} />
                <Text variant="detail" color="muted">
                  {shot.caption}
                </Text>
              </Stack>
            ))}
          </View>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  cell: { width: '48.5%' },
});
