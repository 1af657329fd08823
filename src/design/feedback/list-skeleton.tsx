import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../layout/card';
import { Row } from '../layout/row';
import { Stack } from '../layout/stack';
import { radius } from '../theme/metrics';
import { Skeleton } from './skeleton';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('design.loading')}>
      <Card>
        <Stack gap="xl">
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} gap="md">
              <Skeleton width={56} height={56} cornerRadius={radius.md} />
              <Stack gap="sm" style={styles.lines}>
                <Skeleton width={index % 2 === 0 ? '55%' : '40%'} />
                <Skeleton width="70%" height={12} />
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
});
