import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { runNode, scratchFolder } from './phone-project';
import eas from '../../client/eas.json';
import fr from '../../client/locales/fr.json';
import { CLIENT, EXPO_CLI, ROOT } from '../../scripts/expo';

// The parsers that Expo itself writes these files with.
const fromExpo = createRequire(EXPO_CLI);
const { AndroidConfig, IOSConfig } = fromExpo('@expo/config-plugins');
const parsePlist = fromExpo('@expo/plist').default.parse;

const scratch = await scratchFolder();
const project = join(scratch, 'client');
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const plist = (path: string) => parsePlist(read(`ios/${path}`));

async function linkedPackages(platform: 'ios' | 'android'): Promise<string[]> {
  const ask = async (command: string, name: string) =>
    JSON.parse(
      await runNode(
        [fromExpo.resolve('expo/bin/autolinking'), command, '--json', '--platform', name],
        CLIENT,
      ),
    );
  // As the Podfile and Gradle ask.
  const { modules } = await ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = await ask('react-native-config', platform);
  return [
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(dependencies),
  ];
}

const linked = { ios: [] as string[], android: [] as string[] };

beforeAll(async () => {
  const generated = ['ios', 'android', '.expo', 'node_modules'].map((name) => join(CLIENT, name));
  cpSync(CLIENT, project, { recursive: true, filter: (path) => !generated.includes(path) });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  await runNode([EXPO_CLI, 'prebuild', '--no-install'], project);
  linked.ios = await linkedPackages('ios');
  linked.android = await linkedPackages('android');
});

test('each platform links only its own map and widget libraries', () => {
  const ios = ['expo-widgets', 'react-native-maps'];
  const android = ['@maplibre/maplibre-react-native', 'react-native-android-widget'];
  expect([...ios, ...android].filter((name) => linked.ios.includes(name))).toEqual(ios);
  expect([...ios, ...android].filter((name) => linked.android.includes(name))).toEqual(android);
});

test('both platforms link notifications and the background task', () => {
  const both = ['expo-background-task', 'expo-notifications', 'expo-task-manager'];
  expect(linked).toEqual({ ios: expect.arrayContaining(both), android: expect.arrayContaining(both) });
});

test.each([
  ['production', ''],
  ['production', 'http://backend.example.org'],
  ['preview', 'https://'],
] as const)(
  'a %s build with the backend address "%s" fails as it is configured',
  async (profile, address) => {
    const settings = { ...eas.build[profile].env, EXPO_PUBLIC_API_URL: address };
    await expect(runNode([EXPO_CLI, 'config'], project, settings)).rejects.toThrow(
      'Set EXPO_PUBLIC_API_URL to an https:// address',
    );
  },
);

describe('the iOS project', () => {
  test('has a widget target with the five families, and its picker texts in French', () => {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
    const [id, target] = IOSConfig.Target.findNativeTargetByName(xcode, 'ExpoWidgetsTarget');
    expect(target.productType).toContain('app-extension');
    expect(xcode.pbxResourcesBuildPhaseObj(id).files).toMatchObject(
      ['PrivacyInfo.xcprivacy', 'Localizable.strings', 'Localizable.strings'].map((file) => ({
        comment: `${file} in Resources`,
      })),
    );

    const swift = read('ios/ExpoWidgetsTarget/WindChill.swift');
    expect(swift).toContain(
      '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
    );
    const [name, description] = [...swift.matchAll(/(?:DisplayName|description)\((".*")\)/g)].map(
      (match) => match[1],
    );
    expect(read('ios/ExpoWidgetsTarget/fr.lproj/Localizable.strings')).toBe(
      `${name} = "${fr.widget.name}";\n${description} = "${fr.widget.description}";\n`,
    );
  });

  test('has a scene manifest, whose delegate alone starts React Native', () => {
    const { UISceneConfigurations } = plist('WindChillWeather/Info.plist').UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(read('../node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${UISceneDelegateClassName})`,
    );
    const appDelegate = read('ios/WindChillWeather/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('gives the app and the widget one app group, and no other entitlement: none for push', () => {
    const group = 'group.app.windchill.weather';
    for (const target of ['WindChillWeather', 'ExpoWidgetsTarget']) {
      expect(plist(`${target}/${target}.entitlements`)).toEqual({
        'com.apple.security.application-groups': [group],
      });
      expect(plist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(group);
    }
  });

  test('asks for location only while in use, in both languages', () => {
    const asked = Object.keys(plist('WindChillWeather/Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    // The first is the development launcher's, whose build phase deletes it from a release.
    expect(asked).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(read('ios/WindChillWeather.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
    expect(read('ios/WindChillWeather/Supporting/fr.lproj/InfoPlist.strings')).toContain(
      fr.ios.NSLocationWhenInUseUsageDescription,
    );
  });

  test('has the scheme and the refresh task, and claims no Live Activity', () => {
    const info = plist('WindChillWeather/Info.plist');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('windchill');
    expect(info.UIBackgroundModes).toEqual(['processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    expect(Object.keys(info).join()).not.toContain('LiveActivities');
  });

  test('declares no tracking and no collected data, and has dark and tinted icons', () => {
    expect(plist('ExpoWidgetsTarget/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyAccessedAPITypes: [{ NSPrivacyAccessedAPITypeReasons: ['1C8F.1'] }],
    });
    const project = read('ios/WindChillWeather.xcodeproj/project.pbxproj');
    expect(project.match(/PrivacyInfo.xcprivacy in Resources \*\/,/g)).toHaveLength(2);
    expect(plist('WindChillWeather/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
    expect(read('ios/WindChillWeather/Images.xcassets/AppIcon.appiconset/Contents.json')).toMatch(
      /"dark".*"tinted"/s,
    );
  });
});

describe('the Android project', () => {
  const MANIFEST = 'src/main/AndroidManifest.xml';
  const resource = (path: string) => read(`android/app/src/main/res/${path}`);
  const manifestIn = async (folder: string) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(join(folder, MANIFEST))).manifest;

  test('asks only for the network, coarse location and notifications that outlast a reboot, counting every linked package', async () => {
    const folders = [
      join(project, 'android/app'),
      ...linked.android.map((name) => join(ROOT, 'node_modules', name, 'android')),
    ];
    const manifests = await Promise.all(
      folders.filter((folder) => existsSync(join(folder, MANIFEST))).map(manifestIn),
    );
    const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const asked = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
    expect([...asked].sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
      ].map((name) => `android.permission.${name}`),
    );
  });

  test('has a notification icon, gives Firebase nothing to start with, and blocks push and badges', async () => {
    const { application, 'uses-permission': permissions } = await manifestIn(join(project, 'android/app'));
    expect(application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
    expect(existsSync(join(project, 'android/app/google-services.json'))).toBe(false);
    expect(read('android/app/build.gradle')).not.toContain('google-services');
    for (const name of ['com.google.android.c2dm.permission.RECEIVE', 'android.permission.READ_APP_BADGE'])
      expect(permissions).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
  });

  test('has a private receiver for each size, woken every 30 minutes and named in both languages', async () => {
    const [{ receiver }] = (await manifestIn(join(project, 'android/app'))).application;
    expect(receiver).toMatchObject(
      ['Small', 'Medium'].map((size) => ({
        $: { 'android:name': `.widget.WindChill${size}`, 'android:exported': 'false' },
      })),
    );
    for (const {
      $,
      'meta-data': [meta],
    } of receiver) {
      const provider = resource(`${meta.$['android:resource'].slice(1)}.xml`);
      expect(provider).toContain('android:updatePeriodMillis="1800000"');
      const names = [$['android:label'], provider].map((text) => /@string\/(\w+)/.exec(text)?.[1]);
      for (const name of names) {
        expect(resource('values/strings.xml')).toContain(`name="${name}" translatable="true"`);
        expect(resource('values-b+fr/strings.xml')).toContain(`name="${name}"`);
      }
    }
  });

  test('has the scheme and a monochrome icon, and keeps places out of cloud backups', () => {
    expect(read(`android/app/${MANIFEST}`)).toMatch(
      /android:allowBackup="false".*android:scheme="windchill"/s,
    );
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });
});
