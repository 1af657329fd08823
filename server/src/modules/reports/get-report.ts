import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { users } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { readPhoto, resizePhoto } from '../media/read-photo.ts';
import { renderReport } from './render-report.ts';
import { getRoomMediaKeys, loadReport } from './report-content.ts';
import type { ReportInput } from './schemas.ts';

/** A photo prints at most 9 cm long, where 480 px is still 135 dpi. Either size keeps 30 shots under 5 MB. */
function getLongEdge(photoCount: number): number {
  return photoCount <= 30 ? 720 : 480;
}

async function createDataUrl(context: RequestContext, mediaKey: string, longEdge: number): Promise<string> {
  const bytes = await resizePhoto(await readPhoto(context, mediaKey, 'full'), { longEdge, quality: 72 });
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

/** Returns a self-contained document in the user's language. */
export async function getReport(context: RequestContext, input: ReportInput): Promise<{ html: string }> {
  const { tx, user, clock } = context;
  const report = await loadReport(tx, input);
  const { locale } = getOnlyRow(await tx.select({ locale: users.locale }).from(users).where(eq(users.id, user.id)));

  const mediaKeysByRoom = report.rooms.map(getRoomMediaKeys);
  const longEdge = getLongEdge(mediaKeysByRoom.flat().length);
  const dataUrlsByKey = new Map<string, string>();
  // Reading one room at a time bounds the number of full-size photos in memory.
  for (const mediaKeys of mediaKeysByRoom) {
    await Promise.all(
      mediaKeys.map(async (key) => dataUrlsByKey.set(key, await createDataUrl(context, key, longEdge))),
    );
  }

  const html = renderReport(report, { locale, generatedAt: clock.now(), getPhotoUrl: (key) => dataUrlsByKey.get(key) });
  return { html };
}
