import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Photo, Row, Stack, Text } from '@/design';
import type { LocalPhoto } from '@/services/photo-processor';

interface ProblemPhotoFieldProps {
  photo: LocalPhoto | undefined;
  onTake: () => void;
  onRemove: () => void;
}

export function ProblemPhotoField({ photo, onTake, onRemove }: ProblemPhotoFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <Text weight="medium">{t('inspections.problem.photo')}</Text>
      <Row gap="md">
        {photo && <Photo source={{ uri: photo.uri }} size={96} label={t('inspections.problem.attachedPhoto')} />}
        <Stack gap="sm" style={styles.buttons}>
          <Button
            size="medium"
            variant="neutral"
            icon={Camera}
            label={t(photo ? 'inspections.problem.replacePhoto' : 'inspections.problem.addPhoto')}
            onPress={onTake}
          />
          {photo && (
            <Button
              size="medium"
              variant="critical"
              icon={Trash}
              label={t('inspections.problem.removePhoto')}
              onPress={onRemove}
            />
          )}
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1 },
});
