import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, spacing, Stack, Text } from '@/design';

interface CopyPreviewProps {
  names: string[];
  takenNames: string[];
}

export function CopyPreview({ names, takenNames }: CopyPreviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <View>
        <Text weight="medium">{t('listings.copy.preview', { count: names.length - takenNames.length })}</Text>
        {takenNames.length > 0 && (
          <Text variant="detail" color="muted">
            {t('listings.copy.skipped', { count: takenNames.length })}
          </Text>
        )}
      </View>
      <View style={styles.names}>
        {names.map((name) =>
          takenNames.includes(name) ? (
            <Badge key={name} tone="warning" label={t('listings.copy.takenName', { name })} />
          ) : (
            <Badge key={name} tone="neutral" label={name} />
          ),
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
