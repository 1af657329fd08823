import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/design';
import type { Schemas } from '@/lib/api';

interface AttemptChipsProps {
  photos: Schemas['CheckPhoto'][];
  selectedId: string;
  onSelect: (photoId: string) => void;
}

export function AttemptChips({ photos, selectedId, onSelect }: AttemptChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length < 2) return null;

  return (
    <Row wrap>
      {photos.map(({ id, attempt, isLate }) => (
        <Chip
          key={id}
          label={isLate ? t('review.photo.late') : t('review.photo.attempt', { attempt })}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Row>
  );
}
