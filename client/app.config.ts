import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Wind Chill Weather',
  slug: 'wind-chill-weather',
  version: '1.0.0',
  scheme: 'windchill',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
