import { screen } from '@testing-library/react-native';

import { createProblemError } from '@dev/fakes/fake-api-client';
import { BATHROOM, createBedroomRetake } from '@tests/support/fixtures/capture';
import { pressButton } from '@tests/support/press-button';
import { getPathname, renderApp } from '@tests/support/render-app';
import { setWindowWidth } from '@tests/support/window-size';

const BATHROOM_RETAKE = createBedroomRetake({ id: 'retake-2', room: BATHROOM, reason: 'Straighten the bath mat.' });

function renderInbox(items, options = {}) {
  const listRetakeRequests = async () => ({ items, nextCursor: null });
  return renderApp({ url: '/retakes', role: 'reporter', api: { listRetakeRequests }, ...options });
}

describe('inbox', () => {
  it('lists each request with its reason and photo', async () => {
    await renderInbox([createBedroomRetake()]);

    expect(await screen.findByText('The bed still needs making.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last photo of Bedroom')).toBeOnTheScreen();
  });

  it('counts the open requests on its tab', async () => {
    await renderInbox([createBedroomRetake(), BATHROOM_RETAKE]);

    await screen.findByText('Straighten the bath mat.');
    expect(screen.getByRole('tab', { name: 'Retakes' })).toHaveTextContent(/2/);
  });

  it('lists the requests of every page', async () => {
    const listRetakeRequests = async ({ query }) =>
      query.cursor === 'page-2'
        ? { items: [BATHROOM_RETAKE], nextCursor: null }
        : { items: [createBedroomRetake()], nextCursor: 'page-2' };

    await renderApp({ url: '/retakes', role: 'reporter', api: { listRetakeRequests } });

    expect(await screen.findByText('Straighten the bath mat.')).toBeOnTheScreen();
    expect(screen.getByText('The bed still needs making.')).toBeOnTheScreen();
  });

  it('opens the camera for the room', async () => {
    await renderInbox([createBedroomRetake()]);

    await pressButton('Retake 2 photos: Bedroom, Harbor Suite');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/retakes/retake-1');
  });

  it('shows the empty state when no request is open', async () => {
    await renderInbox([]);

    expect(await screen.findByText('No retakes')).toBeOnTheScreen();
  });

  it('disables retakes while the subscription is canceled', async () => {
    await renderInbox([createBedroomRetake()], { subscriptionStatus: 'canceled' });

    expect(await screen.findByRole('button', { name: 'Retake 2 photos', disabled: true })).toBeOnTheScreen();
  });

  it('shows the selected request beside the list on a tablet', async () => {
    setWindowWidth(1024);
    await renderInbox([createBedroomRetake(), BATHROOM_RETAKE]);

    await pressButton('Bathroom');

    expect(screen.getByText('Straighten the bath mat.')).toBeOnTheScreen();
    expect(screen.queryByText('The bed still needs making.')).toBeNull();
  });
});

describe('a single request', () => {
  function renderRetake(getRetakeRequest) {
    return renderApp({ url: '/retakes/retake-1', role: 'reporter', api: { getRetakeRequest } });
  }

  it.each([
    ['fulfilled', 'This retake is done'],
    ['canceled', 'This retake is no longer needed'],
  ])('explains status=%s instead of opening the camera', async (status, expectedText) => {
    await renderRetake(async () => createBedroomRetake({ status }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows "No access" for the request of another user', async () => {
    await renderRetake(() => Promise.reject(createProblemError(403, 'forbidden')));

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});
