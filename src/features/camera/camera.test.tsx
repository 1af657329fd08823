import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { emitAppState } from '@tests/support/app-state';
import { pressButton } from '@tests/support/press-button';
import { renderWithProviders } from '@tests/support/render-with-providers';
import { createTestServices, type TestServices } from '@tests/support/test-services';

import { Camera } from './camera';

jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));

async function renderCamera({
  width = 768,
  height = 1024,
  arrange = (_services: TestServices): unknown => undefined,
} = {}) {
  const services = createTestServices();
  const onCapture = jest.fn(async () => undefined);
  arrange(services);
  await renderWithProviders(
    <Camera
      title="Bedroom"
      subtitle="Room 1 of 2"
      caption="Bed from doorway"
      hint="Line it up"
      reference={{ source: { uri: 'file:///reference.jpg' }, width, height }}
      onCapture={onCapture}
      onClose={jest.fn()}
    />,
    { services },
  );
  return { services, onCapture, getCameraView: () => screen.UNSAFE_getByType(services.camera.CameraView) };
}

it('takes one photo for a double tap', async () => {
  const { onCapture } = await renderCamera();
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  await act(async () => {
    fireEvent.press(shutter);
    fireEvent.press(shutter);
  });

  expect(onCapture).toHaveBeenCalledTimes(1);
});

it('gives haptic feedback on the shutter', async () => {
  const { services } = await renderCamera();

  await pressButton('Take photo');

  expect(services.haptics.playFeedback).toHaveBeenCalledWith('impact');
});

it('limits the long edge to 2048 px', async () => {
  const { services } = await renderCamera({
    arrange: ({ photoProcessor }) => jest.spyOn(photoProcessor, 'processPhoto'),
  });

  await pressButton('Take photo');

  expect(services.photoProcessor.processPhoto).toHaveBeenCalledWith(expect.any(String), 2048);
});

it('rejects a photo that is too dark', async () => {
  const { onCapture } = await renderCamera({ arrange: ({ camera }) => camera.setSample('too-dark') });

  await pressButton('Take photo');

  expect(screen.getByText('Too dark — turn on lights')).toBeOnTheScreen();
  expect(onCapture).not.toHaveBeenCalled();
});

it('shows an error when onCapture rejects', async () => {
  const { onCapture } = await renderCamera();
  onCapture.mockRejectedValue(new Error('EIO'));

  await pressButton('Take photo');

  expect(screen.getByText('The photo was not saved. Take it again.')).toBeOnTheScreen();
});

it('names full storage as the cause of an unsaved photo', async () => {
  const { services, onCapture } = await renderCamera();
  jest.spyOn(services.photoFiles, 'getAvailableBytes').mockReturnValue(4096);
  onCapture.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Take photo');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

it('hides the overlay', async () => {
  await renderCamera();

  await pressButton('Hide overlay');

  expect(screen.queryByRole('img', { name: 'Reference overlay' })).toBeNull();
});

it("changes the overlay's opacity", async () => {
  await renderCamera();

  await fireEventAsync(await screen.findByLabelText('Overlay strength'), 'valueChange', 0.6);

  expect(screen.getByRole('img', { name: 'Reference overlay' })).toHaveStyle({ opacity: 0.6 });
});

it('turns the torch on', async () => {
  const { getCameraView } = await renderCamera();

  await pressButton('Turn flashlight on');

  expect(getCameraView().props.isTorchOn).toBe(true);
});

it('asks for the phone to be turned, and rotates the overlay, for a landscape reference', async () => {
  await renderCamera({ width: 1024, height: 768 });

  expect(await screen.findByText('Turn your phone sideways')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Reference overlay' })).toHaveStyle({ transform: [{ rotate: '90deg' }] });
});

it('reverses the rotation of the overlay when the phone is turned clockwise', async () => {
  const { services } = await renderCamera({ width: 1024, height: 768 });
  const overlay = await screen.findByRole('img', { name: 'Reference overlay' });

  await act(async () => services.camera.setRotation('clockwise'));

  expect(overlay).toHaveStyle({ transform: [{ rotate: '-90deg' }] });
});

it('restarts the preview after a camera failure', async () => {
  const { getCameraView } = await renderCamera();

  await screen.findByRole('button', { name: 'Take photo' });
  await act(async () => getCameraView().props.onError(new Error('Camera is in use')));
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

describe('permission', () => {
  it('is requested after an explanation', async () => {
    await renderCamera({ arrange: ({ camera }) => camera.setPermission('undetermined') });
    expect(await screen.findByText(/uses the camera to photograph each room/)).toBeOnTheScreen();

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('leads to the settings once denied', async () => {
    const { services } = await renderCamera({ arrange: ({ camera }) => camera.setPermission('denied') });
    const openSettings = jest.spyOn(services.camera, 'openSettings');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again on return from the settings', async () => {
    const { services } = await renderCamera({ arrange: ({ camera }) => camera.setPermission('denied') });
    await screen.findByText('Camera access is off');

    emitAppState('background');
    services.camera.setPermission('granted');
    await act(async () => emitAppState('active'));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});
