import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// The device's zone in every screen test: UTC−5 all year, like the sample place.
process.env.TZ = 'Etc/GMT+5';

const SHIPPED_AS_MODULES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@gorhom',
  '@maplibre',
  'lucide-react-native',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
];

const FILES = {
  ios: '<rootDir>/test/{screens,client}/**/*.test.{ts,tsx}',
  android: '<rootDir>/test/{screens/suites,client/device-adapters}.test.ts',
};

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = ['<rootDir>/test/screens/transformer.cjs', { platform }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [FILES[platform]],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Their sources, as Metro takes for a phone: the worklets in their CommonJS builds are broken.
    moduleNameMapper: {
      '^react-native-reanimated$': 'react-native-reanimated/src',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    },
    // Looking a global up in Jest's sandbox is slow, and React does it for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
    transform: {
      '\\.[jt]sx?$': babel,
      '\\.mjs$': babel,
      '\\.(db|geojson)$': Object.values(preset.transform).at(-1),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${SHIPPED_AS_MODULES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

export default {
  verbose: true,
  // The first test also pays for transforming the app.
  testTimeout: 180_000,
  // No worker process: a second would compile every file again, and Jest kills one that is slow to exit.
  maxWorkers: 1,
  projects: ['ios', 'android'].map(project),
};
