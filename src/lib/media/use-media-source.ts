import type { ImageSource } from 'expo-image';
import type { ApiRequest } from '@/lib/api';
import { getOperationPath } from '@/lib/api/api-client';
import { useSessionStore } from '@/lib/session';
import { useServices } from '@/services';

export type MediaSize = NonNullable<NonNullable<ApiRequest<'getMedia'>['query']>['size']>;

/**
 * Returns a function that builds the image source of a stored photo. A token refresh changes every source, which makes
 * a photo that was refused load again; `cacheKey` keeps the loaded ones from being downloaded twice.
 */
export function useMediaSource(): (mediaKey: string, size: MediaSize) => ImageSource {
  const { apiUrl } = useServices();
  const tokens = useSessionStore((state) => state.session?.tokens);

  return (mediaKey, size) => ({
    uri: `${apiUrl}${getOperationPath('getMedia', { mediaKey })}?size=${size}`,
    headers: { Authorization: `Bearer ${tokens?.accessToken}` },
    // The user id keeps one user's cached photos from the next user of the phone.
    cacheKey: `${tokens?.userId}/${mediaKey}/${size}`,
  });
}
