import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, EmptyState, Screen, ScreenList, TwoPane, useLayout } from '@/design';
import { UnsentPhotosCallout } from '@/features/uploads/unsent-photos-callout';
import { isConnectionError } from '@/lib/api';
import { useIsManager } from '@/lib/session';
import { SubscriptionBanner } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';

import { RetakeCard } from './retake-card';
import { RetakeDetail } from './retake-detail';
import { RetakeRow } from './retake-row';
import { useOpenRetakes } from './use-open-retakes';

export function RetakeInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isManager = useIsManager();
  const { query, retakes } = useOpenRetakes();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedRetake = retakes.find(({ id }) => id === selectedId) ?? retakes[0];

  const list = (
    // A Manager has no Retakes tab, and arrives from a card on Listings.
    <Screen header={isManager ? 'back' : 'tab'} title={t('retakes.title')}>
      <ScreenList
        variant={isTablet ? 'rows' : 'cards'}
        data={retakes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          isTablet ? (
            <RetakeRow retake={item} isSelected={item === selectedRetake} onPress={() => setSelectedId(item.id)} />
          ) : (
            <RetakeCard retake={item} />
          )
        }
        header={
          <>
            <SubscriptionBanner />
            <UnsentPhotosCallout />
            {isConnectionError(query.error) && retakes.length > 0 && (
              <Callout
                tone="neutral"
                icon={WifiOff}
                title={t('retakes.offlineTitle')}
                message={t('retakes.offlineMessage')}
              />
            )}
          </>
        }
        empty={
          query.isSuccess ? (
            <EmptyState
              icon={CircleCheck}
              tone="positive"
              title={t('retakes.emptyTitle')}
              description={t('retakes.emptyDescription')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );

  if (!isTablet || !selectedRetake) return list;
  return <TwoPane list={list} detail={<RetakeDetail key={selectedRetake.id} retake={selectedRetake} />} />;
}
