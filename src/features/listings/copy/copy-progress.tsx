import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Badge,
  Button,
  Card,
  ListRow,
  ProgressBar,
  Row,
  ScreenList,
  Text,
  useAnnouncement,
  type Tone,
} from '@/design';
import { useApiQuery, type Schemas } from '@/lib/api';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';

import { ReferencePhoto } from '../reference-photo';

interface CopyProgressProps {
  listing: Schemas['Listing'];
  initialJob: Schemas['CopyJob'];
}

const POLL_INTERVAL_MS = 700;

const TARGET_TONES: Record<Schemas['CopyJob']['targets'][number]['status'], Tone> = {
  pending: 'neutral',
  created: 'positive',
  name_taken: 'warning',
  failed: 'critical',
};

export function CopyProgress({ listing, initialJob }: CopyProgressProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useApiQuery(
    'getCopyJob',
    { path: { copyJobId: initialJob.id } },
    { refetchInterval: ({ state }) => !state.data?.isFinished && POLL_INTERVAL_MS },
  );
  const { isFinished, createdCount, targets } = query.data ?? initialJob;
  const finishedCount = targets.filter(({ status }) => status !== 'pending').length;
  const title = isFinished ? t('listings.copy.finished', { count: createdCount }) : t('listings.copy.copying');
  const onlyListingId = targets.length === 1 ? targets[0]?.createdListingId : null;
  useAnnouncement(title);

  useEffect(() => {
    if (!isFinished) return;
    void queryClient.invalidateQueries({ queryKey: ['listListings'] });
    void queryClient.invalidateQueries({ queryKey: ['countListings'] });
  }, [isFinished, queryClient]);

  return (
    <>
      <ScreenList
        data={targets}
        keyExtractor={(target) => target.name}
        renderItem={({ item: { name, status } }) => (
          <ListRow
            title={name}
            leading={<ReferencePhoto rooms={status === 'created' ? listing.snapshot.rooms : []} size={40} />}
            badge={<Badge tone={TARGET_TONES[status]} label={t(`listings.copy.statuses.${status}`)} />}
          />
        )}
        header={
          <>
            <StaleDataCallout query={query} />
            <Card>
              <Row justify="space-between" wrap>
                <Text role="heading" variant="headline">
                  {title}
                </Text>
                <Text variant="detail" color="muted" tabular>
                  {t('listings.copy.progress', { finished: finishedCount, total: targets.length })}
                </Text>
              </Row>
              <ProgressBar value={finishedCount / targets.length} label={title} />
              {!isFinished && (
                <Text variant="detail" color="muted">
                  {t('listings.copy.canLeave')}
                </Text>
              )}
            </Card>
          </>
        }
      />
      <ActionBar>
        {onlyListingId ? (
          <Button label={t('listings.copy.open')} onPress={() => router.replace(`/listings/${onlyListingId}`)} />
        ) : (
          <Button
            variant={isFinished ? 'brand' : 'inverted'}
            label={t('listings.copy.backToListings')}
            onPress={() => router.dismissTo('/')}
          />
        )}
      </ActionBar>
    </>
  );
}
