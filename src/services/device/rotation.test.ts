import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { subscribeToRotation } from './rotation';

jest.mock('expo-sensors', () => ({ Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() } }));

afterEach(() => jest.restoreAllMocks());

function emitAcceleration(x: number) {
  const listener = jest.fn();
  subscribeToRotation(listener);
  jest.mocked(Accelerometer.addListener).mock.lastCall?.[0]({ x, y: 0, z: 0, timestamp: 0 });
  return listener;
}

it.each([
  ['ios', 1, 'clockwise'],
  ['ios', -1, 'counterclockwise'],
  ['android', 1, 'counterclockwise'],
  ['android', -1, 'clockwise'],
] as const)('on %s, reports x=%i as %s', (platform, x, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(emitAcceleration(x)).toHaveBeenCalledWith(expected);
});

it('ignores a rotation of less than 30°', () => {
  expect(emitAcceleration(0.3)).not.toHaveBeenCalled();
});
