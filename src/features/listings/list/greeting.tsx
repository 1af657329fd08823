import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '@/design';
import type { Schemas } from '@/lib/api';
import { CurrentTimeContext } from '@/lib/format';
import { useCurrentUser, useIsManager } from '@/lib/session';

import { getDayPeriod, getManagerHeadline, getReporterHeadline } from './headline';

interface GreetingProps {
  counts: Schemas['ListingCounts'] | undefined;
  retakeCount: number;
}

export function Greeting({ counts, retakeCount }: GreetingProps): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const [firstName = ''] = useCurrentUser().displayName.split(' ');
  const dayPeriod = getDayPeriod(use(CurrentTimeContext).getHours());

  function getHeadline(): string {
    if (!isManager && retakeCount > 0) return t('listings.headline.assignedRetakes', { count: retakeCount });
    if (!counts) return t('listings.headline.default');
    if (counts.all === 0) return t('listings.headline.welcome');
    return isManager ? getManagerHeadline(t, counts) : getReporterHeadline(t, counts);
  }

  return (
    <View style={styles.greeting}>
      <Text color="muted" numberOfLines={1}>
        {t(`listings.greeting.${dayPeriod}`, { name: firstName })}
      </Text>
      <Text role="heading" variant="headline">
        {getHeadline()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
});
