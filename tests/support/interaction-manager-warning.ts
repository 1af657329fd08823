import * as ReactNative from 'react-native';

/**
 * react-native-draggable-flatlist uses InteractionManager, and React Native logs its deprecation on the first access.
 * This makes that access with `console.warn` mocked, so that no other warning is suppressed.
 */
export function suppressInteractionManagerWarning(): void {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  Reflect.get(ReactNative, 'InteractionManager');
  warnSpy.mockRestore();
}
