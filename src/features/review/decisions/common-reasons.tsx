import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/design';
import type { Schemas } from '@/lib/api';

const ROOM_TYPE_REASONS = {
  bedroom: ['bed'],
  bathroom: ['towels'],
  kitchen: ['counter'],
  living: [],
  outdoor: [],
  other: [],
} as const;
const GENERAL_REASONS = ['tidy', 'leftovers', 'angle'] as const;

interface CommonReasonsProps {
  roomType: Schemas['RoomCheck']['type'];
  reason: string;
  onChange: (reason: string) => void;
}

function toggleSentence(text: string, sentence: string): string {
  const parts = text.includes(sentence) ? text.split(sentence) : [text, sentence];
  return parts
    .map((part) => part.trim())
    .join(' ')
    .trim();
}

/** Each chip adds its sentence to `reason`, or removes it, and leaves the typed text in place. */
export function CommonReasons({ roomType, reason, onChange }: CommonReasonsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row wrap>
      {[...ROOM_TYPE_REASONS[roomType], ...GENERAL_REASONS].map((key) => {
        const label = t(`review.retake.commonReasons.${key}`);
        const sentence = `${label}.`;
        return (
          <Chip
            key={key}
            label={label}
            isSelected={reason.includes(sentence)}
            onPress={() => onChange(toggleSentence(reason, sentence))}
          />
        );
      })}
    </Row>
  );
}
