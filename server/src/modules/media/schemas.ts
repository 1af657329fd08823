import { z } from 'zod';
import { normalizePhoto } from './normalize-photo.ts';

export const mediaKeySchema = z.string().regex(/^[0-9a-f-]{36}\.jpg$/);

export const photoSizeSchema = z.enum(['thumbnail', 'medium', 'full']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const storedPhotoSchema = z
  .object({ mediaKey: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'StoredPhoto' });
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

/** Normalizing is part of validation, so decoding a photo holds no database connection or row lock. */
export const photoUploadSchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'Invalid input: expected a file')
  .meta({ type: 'string', format: 'binary', description: 'At most 25 MB and 64 megapixels.' })
  .transform((bytes) => normalizePhoto(bytes));
export type UploadedPhoto = z.infer<typeof photoUploadSchema>;
