import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/design';

import { useStartDecision, type Decision } from './decision';
import { OpenRetakeButtons } from './open-retake-buttons';

/** The buttons for the actions that the server allows on `roomCheck`. */
export function DecisionButtons({ inspection, roomCheck }: Omit<Decision, 'kind'>): ReactElement | null {
  const { t } = useTranslation();
  const startDecision = useStartDecision();
  const { canAccept, canRequestRetake, canChangeRetake } = roomCheck.actions;
  const openRetake = roomCheck.retakeRequests.find(({ status }) => status === 'open');

  if (canChangeRetake && openRetake) {
    return <OpenRetakeButtons inspectionId={inspection.id} roomName={roomCheck.name} retake={openRetake} />;
  }
  if (!canAccept && !canRequestRetake) return null;

  return (
    <ButtonRow>
      {canAccept && (
        <Button
          size="medium"
          variant="neutral"
          label={t('review.accept.action')}
          accessibilityLabel={t('review.accept.title', { room: roomCheck.name })}
          onPress={() => startDecision({ kind: 'accept', inspection, roomCheck })}
        />
      )}
      {canRequestRetake && (
        <Button
          size="medium"
          variant="inverted"
          label={t('review.retake.action')}
          accessibilityLabel={t('review.retake.actionLabel', { room: roomCheck.name })}
          onPress={() => startDecision({ kind: 'retake', inspection, roomCheck })}
        />
      )}
    </ButtonRow>
  );
}
