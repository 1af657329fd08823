import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow } from '@/design';
import { useIsManager } from '@/lib/session';

import { useResumableInspections } from './use-resumable-inspections';

/** Links to the user's unfinished inspections and, for a Manager, who has no Retakes tab, to their retakes. */
export function PendingWorkCard({ retakeCount }: { retakeCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const hasRetakesRow = useIsManager() && retakeCount > 0;
  const inspections = useResumableInspections();
  if (inspections.length === 0 && !hasRetakesRow) return null;

  return (
    <Card variant="rows">
      {inspections.map(({ id, listingName, detail }) => (
        <ListRow
          key={id}
          title={t('listings.resume.title', { name: listingName })}
          detail={detail}
          leading={<IconTile icon={Camera} tone="brand" size={44} />}
          onPress={() => router.navigate(`/inspections/${id}/run`)}
        />
      ))}
      {hasRetakesRow && (
        <ListRow
          title={t('listings.retakes.title')}
          detail={t('listings.headline.assignedRetakes', { count: retakeCount })}
          leading={<IconTile icon={RotateCcw} tone="warning" size={44} />}
          onPress={() => router.navigate('/retakes')}
        />
      )}
    </Card>
  );
}
