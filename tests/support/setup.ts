import 'react-native-gesture-handler/jestSetup';
import '@/lib/i18n';
