import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { mediaObjects } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { defineRoute, type ResponseWriter, type Route } from '../../http/route.ts';
import { readPhoto } from './read-photo.ts';
import { mediaKeySchema, photoSizeSchema, type PhotoSize } from './schemas.ts';

async function getMedia({ tx }: RequestContext, mediaKey: string, size: PhotoSize): Promise<ResponseWriter> {
  const visibleRowCount = await tx.$count(mediaObjects, eq(mediaObjects.key, mediaKey));
  if (visibleRowCount === 0) throw new NotFoundError('mediaKey', mediaKey);

  return async (response, dependencies) => {
    const bytes = await readPhoto(dependencies, mediaKey, size);
    response.type('image/jpeg').send(bytes);
  };
}

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'getMedia',
    tag: 'media',
    summary: 'Download a photo of a listing in scope',
    method: 'get',
    path: '/media/{mediaKey}',
    minimumRole: 'reporter',
    params: z.object({ mediaKey: mediaKeySchema }),
    query: z.object({ size: photoSizeSchema.default('full') }),
    response: { mediaType: 'image/jpeg' },
    handler: (context, { params, query }) => getMedia(context, params.mediaKey, query.size),
  }),
];
