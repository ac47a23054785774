import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DIARY_FILE } from '../../src/core/safety/store/storage';
import { findAll, iosResource, read, ROOT, type Projects } from './project';

const SHIPPED = path.join(ROOT, 'assets/catalogue');

const isCatalogue = (file: string) =>
  existsSync(file) && readFileSync(file).equals(readFileSync(path.join(SHIPPED, 'catalogue.db')));

/** op-sqlite looks in `assets/custom` on Android, and among the bundle's resources on iOS. */
export function* catalogueFaults(projects: Projects) {
  const { android, appConfig } = projects;

  if (!isCatalogue(path.join(android, 'assets/custom/catalogue.db'))) {
    yield 'The catalogue is not in Android’s assets/custom';
  }

  const resource = iosResource(projects, 'catalogue.db');
  if (!resource || !isCatalogue(resource)) {
    yield 'The catalogue is not among the iOS app’s resources';
  }

  if (!read(appConfig).includes(`"catalogueEdition":"${read(SHIPPED, 'edition.txt').trim()}"`)) {
    yield 'The app is not told the catalogue’s edition';
  }
}

/** The manifest's attribute for each file of rules, and the element in it that governs the cloud. */
const CLOUD_RULES = {
  fullBackupContent: 'full-backup-content',
  dataExtractionRules: 'cloud-backup',
};

/** Anything more would pass the 25 MB at which Android backs up nothing. */
export function* backupFaults({ android }: Projects) {
  const manifest = read(android, 'AndroidManifest.xml');

  for (const [attribute, element] of Object.entries(CLOUD_RULES)) {
    const included = findAll(manifest, new RegExp(`android:${attribute}="@(.+?)"`, 'g'))
      .map((resource) => read(android, 'res', `${resource}.xml`))
      .flatMap((rules) => findAll(rules, new RegExp(`<${element}>(.*)</${element}>`, 'gs')))
      .flatMap((rules) => findAll(rules, /<include (.+?)\/>/g));
    const diary = `domain="database" path="${DIARY_FILE}`;
    const isWhole = included.includes(`${diary}"`) && included.includes(`${diary}-wal"`);

    if (!isWhole || included.some((rule) => !rule.startsWith(diary))) {
      yield `Android’s ${attribute} must give the cloud the diary, its log and nothing else`;
    }
  }
}
