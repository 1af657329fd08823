import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { FileStep } from './file-step.tsx';
import type { FilePreview } from './preview-file.ts';
import { PreviewStep } from './preview-step.tsx';
import { ResultStep } from './result-step.tsx';

export default function ImportPage(): ReactElement {
  const [preview, setPreview] = useState<FilePreview>();
  const [accounts, setAccounts] = useState<Schemas['UserWithPassword'][]>();

  if (accounts) return <ResultStep accounts={accounts} />;
  if (preview) return <PreviewStep preview={preview} onImport={setAccounts} onCancel={() => setPreview(undefined)} />;
  return <FileStep onPreview={setPreview} />;
}
