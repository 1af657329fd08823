import { configure } from '@testing-library/react-native';
import { startServer, stopServer } from './server';

// A result passes through an upload, a comparison job and the screen's polling.
configure({ asyncUtilTimeout: 30_000 });

beforeAll(startServer);
afterAll(stopServer);
