import {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, '../assets/catalogue');
const DATABASE = path.join(FOLDER, 'catalogue.db');
const EDITION = path.join(FOLDER, 'edition.txt');

const withAndroidAsset: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const assets = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/assets');
      cpSync(DATABASE, path.join(assets, 'custom', path.basename(DATABASE)));
      return mod;
    },
  ]);

const withIosResource: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- `xcode` has no types.
      project: mod.modResults,
      groupName: 'Resources',
      filepath: path.relative(mod.modRequest.platformProjectRoot, DATABASE),
      isBuildFile: true,
    });
    return mod;
  });

/**
 * Ships the catalogue where op-sqlite's `moveAssetsDatabase` looks for it, and tells the app which
 * edition that is.
 */
const withCatalogue: ConfigPlugin = (config) => {
  if (!existsSync(EDITION)) throw new Error('There is no food catalogue. Run `npm run catalogue`.');

  const extra = { ...config.extra, catalogueEdition: readFileSync(EDITION, 'utf8').trim() };
  return withIosResource(withAndroidAsset({ ...config, extra }));
};

export default withCatalogue;
