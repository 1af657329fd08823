import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/design';
import type { Schemas } from '@/lib/api';
import { useIsReadOnly } from '@/lib/subscription';

import { CaptionSheet } from './caption-sheet';
import { openReferenceCamera } from './open-reference-camera';
import { MAX_SHOT_COUNT, useShotItems } from './use-shot-items';

interface AddShotBarProps {
  listingId: string;
  room: Schemas['SnapshotRoom'];
}

export function AddShotBar({ listingId, room }: AddShotBarProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const isAtLimit = useShotItems(room).length >= MAX_SHOT_COUNT;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionBar note={isAtLimit ? t('rooms.shots.limitReached', { max: MAX_SHOT_COUNT }) : undefined}>
        <Button
          icon={Camera}
          label={t('rooms.shots.add')}
          disabled={isReadOnly || isAtLimit}
          onPress={() => setIsSheetOpen(true)}
        />
      </ActionBar>
      <CaptionSheet
        room={room}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={(caption) => openReferenceCamera({ listingId, roomId: room.id, caption })}
      />
    </>
  );
}
