/// <reference types="node" />
import { mkdir, writeFile } from 'node:fs/promises';
import { join, posix } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
} from 'expo/config-plugins';

type Strings = Record<string, string>;

interface WidgetTexts {
  /** For each language, translations keyed by the English text, which is how SwiftUI looks them up. */
  ios: Record<string, Strings>;
  /** The default string resources. Expo's `locales` adds their translations. */
  android: Strings;
}

const IOS_TARGET = 'ExpoWidgetsTarget';

/** The extension is a binary of its own, and reads its timeline from the app group's defaults. */
const PRIVACY_MANIFEST = `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict>
  <key>NSPrivacyTracking</key><false/>
  <key>NSPrivacyAccessedAPITypes</key><array><dict>
    <key>NSPrivacyAccessedAPIType</key><string>NSPrivacyAccessedAPICategoryUserDefaults</string>
    <key>NSPrivacyAccessedAPITypeReasons</key><array><string>1C8F.1</string></array>
  </dict></array>
</dict></plist>
`;

/** Adds what both widget libraries leave out: the pickers' texts in each language, and a privacy manifest. */
const withWidgetResources: ConfigPlugin<WidgetTexts> = (config, { ios, android }) => {
  withStringsXml(config, (mod) => {
    const items = Object.entries(android).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value, translatable: true }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

  return withXcodeProject(config, async (mod) => {
    const project = mod.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET);
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    async function add(filepath: string, content: string): Promise<void> {
      const groupName = posix.join(IOS_TARGET, posix.dirname(filepath));
      await mkdir(join(mod.modRequest.platformProjectRoot, groupName), { recursive: true });
      await writeFile(join(mod.modRequest.platformProjectRoot, IOS_TARGET, filepath), content);
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }

    await add('PrivacyInfo.xcprivacy', PRIVACY_MANIFEST);
    for (const [language, strings] of Object.entries(ios)) {
      const lines = Object.entries(strings).map(
        ([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`,
      );
      await add(`${language}.lproj/Localizable.strings`, lines.join(''));
    }
    return mod;
  });
};

export default withWidgetResources;
