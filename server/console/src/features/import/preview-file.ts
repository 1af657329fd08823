import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';

export type FilePreview = Schemas['UserImportPreview'] & { fileName: string; csv: string };

export async function previewFile(file: File): Promise<FilePreview> {
  const csv = await file.text();
  const preview = await readBody(api.POST('/user-import/preview', { body: { csv } }));
  return { ...preview, fileName: file.name, csv };
}
