import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { ROOM_TYPES } from '../src/db/schema/index.ts';
import viewsJson from './photos/views.json' with { type: 'json' };

const PHOTO_DIRECTORY = new URL('photos/', import.meta.url);

const sampleViewSchema = z.object({ view: z.string(), roomType: z.enum(ROOM_TYPES), caption: z.string() });
const sampleViews = z.array(sampleViewSchema).parse(viewsJson);

export type SampleView = z.infer<typeof sampleViewSchema>;
export type PhotoVariant = 'reference' | 'clean' | 'defect';

export function getSampleView(view: string): SampleView {
  const sampleView = sampleViews.find((candidate) => candidate.view === view);
  if (!sampleView) throw new Error(`view=${view} is not in dev/photos/views.json`);
  return sampleView;
}

export function readSamplePhoto(view: string, variant: PhotoVariant): Promise<Buffer> {
  return readFile(new URL(`${view}/${variant}.jpg`, PHOTO_DIRECTORY));
}
