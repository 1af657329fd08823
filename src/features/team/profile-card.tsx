import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Row, Stack, Text } from '@/design';
import type { Schemas } from '@/lib/api';

interface ProfileCardProps extends PropsWithChildren {
  user: Pick<Schemas['User'], 'displayName' | 'email'>;
}

export function ProfileCard({ user, children }: ProfileCardProps): ReactElement {
  return (
    <Card>
      <Stack gap="lg">
        <Row gap="lg">
          <Avatar name={user.displayName} size={56} />
          <Stack gap="xxs" style={styles.identity}>
            <Text variant="heading">{user.displayName}</Text>
            <Text variant="detail" color="muted">
              {user.email}
            </Text>
          </Stack>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
});
