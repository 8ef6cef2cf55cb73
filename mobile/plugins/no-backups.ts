import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_UP_TO_ANDROID_11 = `<full-backup-content>
${EXCLUDE_EVERYTHING}
</full-backup-content>`;

const RULES_FROM_ANDROID_12 = `<data-extraction-rules>
<cloud-backup>
${EXCLUDE_EVERYTHING}
</cloud-backup>
<device-transfer>
${EXCLUDE_EVERYTHING}
</device-transfer>
</data-extraction-rules>`;

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'backup_rules.xml'), RULES_UP_TO_ANDROID_11);
      await writeFile(join(folder, 'data_extraction_rules.xml'), RULES_FROM_ANDROID_12);
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
const withNoBackups: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

export default withNoBackups;
