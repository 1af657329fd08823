import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../api/client.ts';
import { getErrorMessage } from '../../api/error-messages.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { formatCount } from '../../lib/format.ts';
import { Button } from '../../ui/button.tsx';
import { Callout } from '../../ui/callout.tsx';
import { Card } from '../../ui/card.tsx';
import { NavigationGuard } from '../../ui/dialogs/navigation-guard.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import type { FilePreview } from './preview-file.ts';
import { PreviewTable } from './preview-table.tsx';

interface PreviewStepProps {
  preview: FilePreview;
  onImport(accounts: Schemas['UserWithPassword'][]): void;
  onCancel(): void;
}

export function PreviewStep({ preview, onImport, onCancel }: PreviewStepProps): ReactElement {
  const { fileName, csv, rows, ignoredColumns } = preview;
  const mutation = useMutation({
    mutationFn: () => readBody(api.POST('/user-import', { body: { csv } })),
    onSuccess: ({ items }) => onImport(items),
  });
  const invalidRows = rows.filter((row) => row.errors.length > 0);
  const validRows = rows.filter((row) => row.errors.length === 0);
  const isValid = invalidRows.length === 0;
  const unassignedCount = rows.filter((row) => !row.scopeAll && row.listings.length === 0).length;

  return (
    <>
      <PageHeader title="Check the preview" description="No account has been created yet.">
        <Button variant={isValid ? 'neutral' : 'brand'} disabled={mutation.isPending} onClick={onCancel}>
          Choose another file
        </Button>
        {isValid && (
          <Button variant="brand" isPending={mutation.isPending} onClick={() => mutation.mutate()}>
            Import {formatCount(rows.length, 'person', 'people')}
          </Button>
        )}
      </PageHeader>
      {mutation.error && <Callout tone="critical">{getErrorMessage(mutation.error)}</Callout>}
      {!isValid && (
        <Callout tone="critical">
          <strong>{formatCount(invalidRows.length, 'row needs', 'rows need')} fixing.</strong> Correct your spreadsheet,
          save it, and choose it again.
        </Callout>
      )}
      {isValid && unassignedCount > 0 && (
        <Callout tone="warning">
          {formatCount(unassignedCount, 'person', 'people')} won’t see any listing until you or a Manager assign one.
        </Callout>
      )}
      {ignoredColumns.length > 0 && (
        <Callout tone="neutral">Columns that won’t be imported: {ignoredColumns.join(', ')}</Callout>
      )}
      <Card isFlush title={fileName} description={`${validRows.length} of ${formatCount(rows.length, 'row')} ready`}>
        <PreviewTable rows={[...invalidRows, ...validRows]} />
      </Card>
      {mutation.isPending && (
        <NavigationGuard description="The import is still running. If you leave, you won’t see the temporary passwords." />
      )}
    </>
  );
}
