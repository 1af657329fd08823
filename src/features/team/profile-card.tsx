import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Row, spacing, Stack, Text } from '@/design';
import type { Schemas } from '@/lib/api';

interface ProfileCardProps extends PropsWithChildren {
  user: Pick<Schemas['User'], 'displayName' | 'email'>;
  badges?: ReactNode;
}

export function ProfileCard({ user, badges, children }: ProfileCardProps): ReactElement {
  return (
    <Card>
      <Stack gap="lg">
        <Row gap="lg" wrap style={styles.summary}>
          <Avatar name={user.displayName} size={56} />
          <Stack gap="sm" style={styles.identity}>
            <Stack gap="xxs">
              <Text variant="heading">{user.displayName}</Text>
              <Text variant="detail" color="muted">
                {user.email}
              </Text>
            </Stack>
            {badges ? <Row wrap>{badges}</Row> : null}
          </Stack>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: spacing.md },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
