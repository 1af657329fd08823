import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { i18n } from '@/lib/i18n';
import { useSessionStore } from '@/lib/session/session-store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  useSessionStore.setState(useSessionStore.getInitialState());
  await i18n.changeLanguage('en');
});
