import type { TFunction } from 'i18next';

import { getProblemMessage } from '@/lib/api';
import type { QueueEntry } from '@/lib/upload-queue';

export function getEntryTitle(t: TFunction, entry: QueueEntry): string {
  switch (entry.type) {
    case 'uploadCheckPhoto':
      return entry.shot.caption;
    case 'uploadReferenceShot':
      return entry.caption;
    case 'createProblemReport':
      return t(`inspections.problem.kinds.${entry.kind}`);
    default:
      return t(`uploads.operations.${entry.type}`);
  }
}

export function getRefusalMessage(t: TFunction, { refusalCode }: QueueEntry): string {
  return refusalCode === 'file_missing' ? t('uploads.fileMissing') : getProblemMessage(refusalCode ?? undefined);
}
