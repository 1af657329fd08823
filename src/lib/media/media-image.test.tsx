import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { saveSession } from '@/lib/session';
import { createSessionResponse } from '@tests/support/fixtures/accounts';
import { renderWithProviders } from '@tests/support/render-with-providers';
import { MediaImage } from './media-image';

it('requests the photo with the new access token after a refresh', async () => {
  const { services } = await renderWithProviders(<MediaImage mediaKey="photo-1" />);

  await act(() => saveSession(services, createSessionResponse({ accessToken: 'access-2' })));

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: 'https://roomtrue.test/api/v1/media/photo-1?size=thumbnail',
    headers: { Authorization: 'Bearer access-2' },
    cacheKey: 'current-user/photo-1/thumbnail',
  });
});
