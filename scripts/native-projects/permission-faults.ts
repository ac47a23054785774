import { existsSync } from 'node:fs';
import path from 'node:path';
import { findAll, read, ROOT, runTool, type Projects } from './project';

const DOCS = 'docs/phones.md';

const SCRIPTS = { en: /^[^ぁ-ん]+$/, ja: /[ぁ-ん]/ };

/** Those of the linked npm packages, which Gradle merges into the app's. Maven's are not at hand. */
const libraryManifests = () =>
  ['resolve', 'react-native-config']
    .map((command) => runTool('expo/bin/autolinking', command, '--platform', 'android', '--json'))
    .flatMap((json) => findAll(json, /"sourceDir":"(.+?)"/g))
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);

function androidPermissions({ android }: Projects) {
  const tags = [path.join(android, 'AndroidManifest.xml'), ...libraryManifests()].flatMap((file) =>
    findAll(read(file), /<uses-permission([^>]+)>/g),
  );
  const namesIn = (some: string[]) => findAll(some.join(), /android:name="(.+?)"/g);
  const removed = namesIn(tags.filter((tag) => tag.includes('tools:node="remove"')));

  return namesIn(tags)
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''));
}

const iosPermissions = ({ ios }: Projects) =>
  findAll(read(ios, 'Info.plist'), /<key>(\w+UsageDescription)</g);

const iosEntitlements = ({ ios }: Projects) =>
  findAll(read(ios, `${path.basename(ios)}.entitlements`), /<key>(.+?)</g);

/** The table in the docs is the one list of what the app may ask for, and why. */
function explainedPermissions() {
  const [section = ''] = findAll(read(ROOT, DOCS), /^## Permissions$(.*?)^## /gms);
  return findAll(findAll(section, /^\|(.+?)\|/gm).join(), /`(.+?)`/g);
}

export function* permissionFaults(projects: Projects) {
  const explained = explainedPermissions();
  const asked = new Set(
    [androidPermissions, iosPermissions, iosEntitlements].flatMap((list) => list(projects)),
  );

  for (const name of asked) {
    if (!explained.includes(name)) yield `The app asks for ${name}, and ${DOCS} gives no reason`;
  }
  for (const name of explained) {
    if (!asked.has(name)) yield `The app does not ask for ${name}, which ${DOCS} says it needs`;
  }
}

export function* permissionTextFaults(projects: Projects) {
  for (const [language, script] of Object.entries(SCRIPTS)) {
    const strings = read(projects.ios, `Supporting/${language}.lproj/InfoPlist.strings`);

    for (const name of iosPermissions(projects)) {
      const [text = ''] = findAll(strings, new RegExp(`^${name} = "(.+)";`, 'gm'));
      if (!script.test(text)) yield `${name} has no text in app.json’s locales.${language}`;
    }
  }
}
