/// <reference types="node" />
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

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

/** Lets the systems' widget pickers speak the phone's language. Both widget libraries take only one. */
const withWidgetTexts: ConfigPlugin<WidgetTexts> = (config, { ios, android }) => {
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
    for (const [language, strings] of Object.entries(ios)) {
      const groupName = `${IOS_TARGET}/${language}.lproj`;
      const folder = join(mod.modRequest.platformProjectRoot, groupName);
      const lines = Object.entries(strings).map(
        ([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`,
      );
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'Localizable.strings'), lines.join(''));
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${language}.lproj/Localizable.strings`,
        groupName,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return mod;
  });
};

export default withWidgetTexts;
