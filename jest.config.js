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

/** A test runs under the iOS preset, unless its name ends in `.android` or, for both presets, in `.phones`. */
const FILES = {
  ios: {
    testMatch: ['<rootDir>/test/{screens,client}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['\\.android\\.test\\.'],
  },
  android: {
    testMatch: [
      '<rootDir>/test/{screens,client}/**/{map,widgets,device-adapters,*.android,*.phones}.test.{ts,tsx}',
    ],
  },
};

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = ['<rootDir>/test/screens/transformer.cjs', { platform }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    ...FILES[platform],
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
  // The first test of a file also pays for transforming the app.
  testTimeout: 180_000,
  maxWorkers: 2,
  // Each file leaves its copy of the app behind, and a full heap is slow.
  workerIdleMemoryLimit: '1200MB',
  projects: ['ios', 'android'].map(project),
};
