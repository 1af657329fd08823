import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup, ToggleRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { MediaImage } from '@/lib/media';

export interface PhotoOption {
  photo: Schemas['CheckPhoto'];
  title: string;
  detail?: string;
  isEligible: boolean;
}

interface PhotoChecklistProps {
  options: PhotoOption[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function PhotoChecklist({ options, selectedIds, onChange }: PhotoChecklistProps): ReactElement {
  return (
    <RowGroup>
      {options.map(({ photo, title, detail, isEligible }) => (
        <ToggleRow
          key={photo.id}
          control="checkbox"
          title={title}
          detail={detail}
          leading={
            <MediaImage mediaKey={photo.mediaKey} aspectRatio={photo.width / photo.height} style={styles.photo} />
          }
          disabled={!isEligible}
          value={selectedIds.includes(photo.id)}
          onChange={(isSelected) =>
            onChange(isSelected ? [...selectedIds, photo.id] : selectedIds.filter((id) => id !== photo.id))
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  photo: { width: 78 },
});
