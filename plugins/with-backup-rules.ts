import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const include = (domain: string, file: string) => ({ $: { domain, path: file } });

// What is not named is left out, the catalogue and the safety copies among it.
const DIARY = ['diary.db', 'diary.db-wal', 'diary.db-journal'].map((file) =>
  include('database', file),
);
const PHOTOS = include('file', 'photos');

// Past 25 MB the cloud takes nothing at all, so photos go only from phone to phone.
const RULE_FILES = {
  /** Until Android 11. */
  backup_rules: { 'full-backup-content': { include: DIARY } },
  data_extraction_rules: {
    'data-extraction-rules': {
      'cloud-backup': { include: DIARY },
      'device-transfer': { include: [...DIARY, PHOTOS] },
    },
  },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');

      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: path.join(folder, `${name}.xml`), xml });
      }
      return mod;
    },
  ]);

/** Tells Android's own backup what to carry. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

export default withBackupRules;
