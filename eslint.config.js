import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const SOURCE = ['{core,gazetteer,server,client,dev,scripts}/**/*.{ts,tsx}'];
const ON_PHONES = ['{core,gazetteer,client}/src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

const app = (...paths) => paths.map((path) => `./client/src/${path}`);
const features = readdirSync(new URL('client/src/features', import.meta.url));

/** Each part may import itself, packages, and what is listed for it. */
const MAY_IMPORT = [
  ['./core/src', []],
  ['./gazetteer/src', []],
  ['./server/src', ['./server/package.json']],
  [...app('ports.ts'), []],
  [...app('i18n'), []],
  [...app('ui'), app('i18n')],
  [...app('state'), app('ports.ts')],
  [...app('weather'), app('state', 'ui', 'i18n')],
  [...app('adapters'), [...app('ports.ts'), './gazetteer']],
  [...app('widgets'), app('ports.ts', 'i18n', 'ui/tokens.ts', 'ui/sky-icons.ts')],
  [...app('background'), app('state', 'ports.ts', 'i18n', 'weather/wording')],
  ...features.map((name) => [
    ...app(`features/${name}`),
    [...app('weather', 'state', 'ui', 'i18n'), './gazetteer/generated', './client/generated'],
  ]),
  [...app('app'), app('features', 'ui', 'lazy.tsx')],
  [...app('deferred.ts'), app('features', 'weather')],
  ['./client', ['./gazetteer']],
];

const notInHermes = 'Hermes lacks this, though it type-checks.';

export default defineConfig(
  globalIgnores([
    'dist',
    '**/generated',
    '**/.expo',
    'client/{ios,android}',
    '**/migrations',
    'test-results',
  ]),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@windchill/**', group: 'external' }],
        },
      ],
      // The type checker does these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['client/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Expo inlines settings only into the app.
  {
    ignores: ['client/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: SOURCE,
    ignores: [...TESTS, 'gazetteer/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: MAY_IMPORT.map(([target, allowed]) => ({
            target,
            from: '.',
            except: [
              target,
              ...allowed,
              './core',
              './node_modules',
              `${target.split('/', 2).join('/')}/node_modules`,
            ],
          })),
        },
      ],
    },
  },
  {
    files: ON_PHONES,
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'Iterator'].map((name) => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'crypto', property: 'randomUUID' },
          ...['RelativeTimeFormat', 'PluralRules', 'DisplayNames', 'Segmenter', 'ListFormat'].map(
            (property) => ({ object: 'Intl', property }),
          ),
        ].map((rule) => ({ ...rule, message: notInHermes })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
          message: 'Hermes lacks iterator helpers. Spread into an array first.',
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|@tanstack)' }] }] },
  },
);
