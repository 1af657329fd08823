import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, ListRow, RowGroup, Sheet } from '@/design';

import { useApproveAll } from './use-approve-all';

interface ApproveAllCardProps {
  /** At 0 the card is hidden, while the result of the last approval can stay open. */
  passedCount: number;
  onOpenInspection: (inspectionId: string) => void;
}

export function ApproveAllCard({ passedCount, onOpenInspection }: ApproveAllCardProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, data: result } = useApproveAll();
  const [isResultDismissed, setIsResultDismissed] = useState(false);

  function approveAll(): void {
    mutate(undefined, { onSuccess: () => setIsResultDismissed(false) });
  }

  function openInspection(inspectionId: string): void {
    setIsResultDismissed(true);
    onOpenInspection(inspectionId);
  }

  return (
    <>
      {passedCount > 0 && (
        <Card variant="rows">
          <ListRow
            title={t('review.queue.passedSummary', { count: passedCount })}
            leading={<IconTile icon={CheckCheck} tone="positive" size={48} />}
            badge={
              <Button size="small" label={t('review.queue.approveAll')} isLoading={isPending} onPress={approveAll} />
            }
          />
        </Card>
      )}
      {result && result.changedInspections.length > 0 && (
        <Sheet
          title={t('review.queue.approved', { count: result.approvedCount })}
          description={t('review.queue.changed', { count: result.changedInspections.length })}
          isOpen={!isResultDismissed}
          onClose={() => setIsResultDismissed(true)}
        >
          <RowGroup>
            {result.changedInspections.map(({ id, listingName }) => (
              <ListRow key={id} title={listingName} onPress={() => openInspection(id)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
