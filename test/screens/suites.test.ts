// Runs every `*.suite.tsx` on one copy of the app, which each test file would take seconds to load and warm up.
import { readdirSync } from 'node:fs';

import { Platform } from 'react-native';

// Before any suite, so that their hooks belong to all.
import './app';
import './phone';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_TILES_URL = '';
});

/** A suite runs under the iOS preset, unless its name ends in `.android` or, for both presets, in `.phones`. */
const SUITE = Platform.OS === 'ios' ? /(?<!\.android)\.suite\.tsx$/ : /\.(android|phones)\.suite\.tsx$/;

const suites = readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).filter((file) =>
  SUITE.test(file),
);

describe.each(suites.sort())('%s', (file) => void jest.requireActual(`./${file}`));
