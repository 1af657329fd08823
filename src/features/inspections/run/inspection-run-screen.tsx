import { Redirect } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack, Screen, ScreenScrollView } from '@/design';
import { useCurrentUser } from '@/lib/session';
import { useIsReadOnly } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';

import { useInspectionRun } from '../use-inspection-run';
import { RunInProgress } from './run-in-progress';
import { RunMenu } from './run-menu';
import { RunSubmitted } from './run-submitted';
import { useResultFeedback } from './use-result-feedback';

export function InspectionRunScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const { run, query } = useInspectionRun();
  // The first response of a resumed inspection brings old results, which need no feedback.
  useResultFeedback(query.isLoading ? undefined : run?.rooms);

  if (query.data && query.data.reporter.id !== user.id) {
    return <Redirect href={{ pathname: '/inspections/[inspectionId]', params: { inspectionId: query.data.id } }} />;
  }

  function renderContent(): ReactElement {
    if (!run) {
      return (
        <ScreenScrollView>
          <QueryFallback query={query} />
        </ScreenScrollView>
      );
    }

    switch (run.status) {
      case 'in_progress':
        return <RunInProgress run={run} />;
      case 'discarded':
        return (
          <EmptyState
            icon={Trash}
            title={t('inspections.discard.doneTitle')}
            description={t('inspections.discard.doneDescription')}
            action={{ label: t('common.done'), onPress: navigateBack }}
          />
        );
      default:
        return <RunSubmitted run={run} status={run.status} />;
    }
  }

  return (
    <Screen
      header="close"
      title={run?.listing.name}
      actions={run?.status === 'in_progress' && !isReadOnly && <RunMenu run={run} />}
    >
      {renderContent()}
    </Screen>
  );
}
