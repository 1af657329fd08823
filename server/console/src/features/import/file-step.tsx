import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-messages.ts';
import { Callout } from '../../ui/callout.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { FileDropZone } from './file-drop-zone.tsx';
import { FormatCard } from './format-card.tsx';
import { previewFile, type FilePreview } from './preview-file.ts';

const MAX_FILE_SIZE_BYTES = 1_000_000;

export function FileStep({ onPreview }: { onPreview(preview: FilePreview): void }): ReactElement {
  const [failure, setFailure] = useState<{ fileName: string; message: string }>();
  const mutation = useMutation({
    mutationFn: previewFile,
    onError: (error, file) => setFailure({ fileName: file.name, message: getErrorMessage(error) }),
  });

  function selectFile(file: File): void {
    if (file.size > MAX_FILE_SIZE_BYTES) {
      setFailure({ fileName: file.name, message: 'This file is larger than 1 MB. Keep only the columns below.' });
      return;
    }
    setFailure(undefined);
    mutation.mutate(file, { onSuccess: (preview) => onPreview(preview) });
  }

  return (
    <>
      <PageHeader title="Import people" description="Create many accounts at once from a spreadsheet." />
      {failure && (
        <Callout tone="critical">
          <strong>Couldn’t read {failure.fileName}.</strong> {failure.message}
        </Callout>
      )}
      <FileDropZone isPending={mutation.isPending} onSelect={selectFile} />
      <FormatCard />
    </>
  );
}
