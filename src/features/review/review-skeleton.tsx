import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListSkeleton, radius, Row, Skeleton, Stack } from '@/design';

export function ReviewSkeleton(): ReactElement {
  const photoSkeleton = (
    <View style={styles.cell}>
      <Skeleton aspectRatio={3 / 4} cornerRadius={radius.md} />
    </View>
  );

  return (
    <Stack>
      <ListSkeleton rowCount={1} />
      <Card aria-hidden>
        <Skeleton width={120} height={20} />
        <Skeleton width={200} height={14} />
        <Row>
          {photoSkeleton}
          {photoSkeleton}
        </Row>
        <Skeleton height={44} cornerRadius={radius.md} />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
