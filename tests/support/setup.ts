import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { i18n } from '@/lib/i18n';
import { useSessionStore } from '@/lib/session/session-store';
import { setWindowWidth } from './window-size';

const PHONE_WIDTH = 390;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  // These tests run on real timers and wait with findBy, so queries and lists update outside act() by design.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  setWindowWidth(PHONE_WIDTH);
  useSessionStore.setState(useSessionStore.getInitialState());
  await i18n.changeLanguage('en');
});
