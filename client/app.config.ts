import type { Language } from '@windchill/core/languages';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import blockedPermissions from './blocked-permissions.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import { version } from './package.json';
import widgetNames from './src/widgets/names.json';

const APP_ID = 'app.windchill.weather';

if (process.env.PHONE_RELEASE && !/^https:\/\/[^\s/]+\S*$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error(
    'A phone release needs its backend. Set EXPO_PUBLIC_API_URL to an https:// address, as docs/phone-builds.md shows.',
  );
}

type Texts = typeof en;

/** English sets the shape, so a language or a text that is missing is a type error. */
const TEXTS: Record<Language, Texts> = { en, fr };

function inEachLanguage<T>(pick: (texts: Texts) => T): Record<string, T> {
  return Object.fromEntries(Object.entries(TEXTS).map(([language, texts]) => [language, pick(texts)]));
}

/** The library names each description's resource so. */
const resource = (size: 'small' | 'medium', part: 'label' | 'description'): string =>
  `widget_${widgetNames.android[size].toLowerCase()}_${part}`;

const androidStrings = ({ widget }: Texts): Record<string, string> => ({
  [resource('small', 'label')]: widget.name,
  [resource('small', 'description')]: widget.description,
  [resource('medium', 'label')]: widget.nameWithHours,
  [resource('medium', 'description')]: widget.descriptionWithHours,
});

const androidWidget = (
  size: 'small' | 'medium',
  cells: number,
): WithAndroidWidgetsParams['widgets'][number] => ({
  name: widgetNames.android[size],
  label: `@string/${resource(size, 'label')}`,
  description: androidStrings(en)[resource(size, 'description')],
  previewImage: `./assets/widget-${size}.png`,
  targetCellWidth: cells,
  targetCellHeight: 2,
  // Before Android 12, a launcher counts cells from these.
  minWidth: `${70 * cells - 30}dp`,
  minHeight: '110dp',
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60_000,
});

const iosWidget = {
  name: widgetNames.ios,
  displayName: en.widget.name,
  description: en.widget.description,
  ios: {
    supportedFamilies: [
      'systemSmall',
      'systemMedium',
      'accessoryCircular',
      'accessoryRectangular',
      'accessoryInline',
    ],
    // iOS 16 has no margins, so the layout brings its own.
    contentMarginsDisabled: true,
  },
};

/** Apple's codes for why React Native and the Expo modules use these APIs, from their own manifests. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

const config: ExpoConfig = {
  name: 'Wind Chill Weather',
  slug: 'wind-chill-weather',
  version,
  scheme: 'windchill',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: inEachLanguage((texts) => ({ ios: texts.ios, android: androidStrings(texts) })),
  web: { output: 'single' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#2563D0',
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: Object.values(blockedPermissions).flat(),
  },
  plugins: [
    // A plugin's changes are made after those of the plugins below it, so these two stay first.
    './plugins/without-unused-capabilities.ts',
    [
      './plugins/with-widget-resources.ts',
      {
        ios: inEachLanguage(({ widget }) => ({
          [iosWidget.displayName]: widget.name,
          [iosWidget.description]: widget.description,
        })),
        android: androidStrings(en),
      },
    ],
    // Built with Xcode 27, an app without a scene manifest dies at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links CoreMotion, and the App Store refuses that without a text.
        motionUsagePermission: en.ios.NSMotionUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './public/icon-512.png',
        imageWidth: 120,
        backgroundColor: '#F1F5F9',
        dark: { backgroundColor: '#0A121C' },
      },
    ],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/icon-notification.png', color: '#2563D0' }],
    [
      'expo-widgets',
      { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}`, widgets: [iosWidget] },
    ],
    ['react-native-android-widget', { widgets: [androidWidget('small', 2), androidWidget('medium', 4)] }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
