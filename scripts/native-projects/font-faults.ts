import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fontFamily } from '../../src/ui/theme/tokens';
import { findAll, iosResource, read, type Projects } from './project';

const WINDOWS_PLATFORM = 3;
const POSTSCRIPT_NAME = 6;

/** From the `name` table of a TrueType file, whose records of 12 bytes follow a header of 6. */
function postScriptNameOf(font: Buffer) {
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  const texts = table.subarray(table.readUInt16BE(4));

  for (let index = 0; index < table.readUInt16BE(2); index += 1) {
    const field = (at: number) => table.readUInt16BE(6 + 12 * index + at);
    const [platform, name, length, start] = [field(0), field(6), field(8), field(10)];

    if (platform === WINDOWS_PLATFORM && name === POSTSCRIPT_NAME) {
      return new TextDecoder('utf-16be').decode(texts.subarray(start, start + length));
    }
  }
  return null;
}

function iosFamilies(projects: Projects) {
  const plist = read(projects.ios, 'Info.plist');

  return findAll(plist, /<key>UIAppFonts<\/key>(.*?)<\/array>/gs)
    .flatMap((list) => findAll(list, /<string>(.+?)</g))
    .flatMap((name) => iosResource(projects, name) ?? [])
    .map((file) => postScriptNameOf(readFileSync(file)));
}

/** Android finds a font by the name of its file among the assets, or as the app registers it. */
function isOnAndroid({ android, mainApplication }: Projects, family: string) {
  const registration = new RegExp(`addCustomFont\\(this, "${family}", R\\.font\\.(\\w+)`, 'g');
  const registered = findAll(read(mainApplication), registration)
    .flatMap((name) => findAll(read(android, `res/font/${name}.xml`), /"@(font\/\w+)"/g))
    .map((resource) => `res/${resource}.ttf`);

  return [`assets/fonts/${family}.ttf`, ...registered].some((file) =>
    existsSync(path.join(android, file)),
  );
}

/** Nothing loads a font at launch, and a phone puts its own in the place of a missing one unasked. */
export function* fontFaults(projects: Projects) {
  const onIos = iosFamilies(projects);

  for (const family of Object.values(fontFamily)) {
    if (!onIos.includes(family)) yield `The iOS app has no font named ${family}`;
    if (!isOnAndroid(projects, family)) yield `The Android app has no font named ${family}`;
  }
}
