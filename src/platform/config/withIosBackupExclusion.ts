import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_STATEMENTS = `\
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Excludes the file store from iCloud and computer backups. expo-file-system has no such option. */
export const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // Throws, and so fails the prebuild, if Expo's template no longer contains `anchor`.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });
