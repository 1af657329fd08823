import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/design';
import type { Schemas } from '@/lib/api';

import { ApproveButton } from '../decisions/approve-button';
import { DiscardButton } from './discard-button';
import { NextInspectionBar, type ContinueHandler } from './next-inspection-bar';

interface ReviewActionBarProps {
  inspection: Schemas['Inspection'];
  onContinue: ContinueHandler;
}

export function ReviewActionBar({ inspection, onContinue }: ReviewActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { id, actions, roomChecks } = inspection;
  const [wasReviewable] = useState(actions.canReview);
  const undecidedCount = roomChecks.filter((roomCheck) => roomCheck.actions.canAccept).length;

  if (actions.canResume) {
    return (
      <ActionBar>
        <Button
          icon={Camera}
          label={t('inspections.start.resume')}
          onPress={() => router.navigate(`/inspections/${id}/run`)}
        />
      </ActionBar>
    );
  }
  if (actions.canDiscard) {
    return (
      <ActionBar>
        <DiscardButton inspectionId={id} />
      </ActionBar>
    );
  }
  if (actions.canApprove || undecidedCount > 0) {
    return (
      <ActionBar>
        <ApproveButton inspection={inspection} undecidedCount={undecidedCount} />
      </ActionBar>
    );
  }
  return wasReviewable ? <NextInspectionBar inspectionId={id} onContinue={onContinue} /> : null;
}
