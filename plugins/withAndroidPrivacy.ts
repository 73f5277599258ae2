import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Adds the release manifest and the backup rules that lie in `plugins/android`. */
const withPrivacyFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(join(projectRoot, 'plugins/android'), join(platformProjectRoot, 'app/src'), { recursive: true });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup` no longer stops a phone-to-phone transfer. Only these rules do. */
const withExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withAndroidPrivacy: ConfigPlugin = (config) => withExtractionRules(withPrivacyFiles(config));

export default withAndroidPrivacy;
