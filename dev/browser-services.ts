import shippedCatalogue from '../assets/catalogue/catalogue.db';
import { backendClients } from '../src/platform/backend/http-clients';
import type { Services } from '../src/platform/services';
import { pageWindow } from './browser/app-window';
import { urlOf } from './browser/asset-url';
import { pageBiometrics } from './browser/biometrics';
import { clockFrom } from './browser/clock';
import { browserConnectivity } from './browser/connectivity';
import { browserFiles } from './browser/files';
import { pageNotifications } from './browser/notifications';
import { photoFolder } from './browser/photo-files';
import { browserPhotoPicker } from './browser/photo-picker';
import { browserSharePdf } from './browser/printer';
import { browserSecrets } from './browser/secrets';
import { BrowserSprite } from './browser/sprite';
import { localBackend } from './local/backend';
import type { Options } from './options';
import { diaryFilesIn, type BrowserFiles } from './sqlite/browser-files';

const CATALOGUE_PATH = '/catalogue.db';

interface Disk {
  files: Promise<BrowserFiles>;
  /** Where the diary is. */
  folder: string;
  /** The shipped catalogue's. */
  edition: string;
}

export function createBrowserServices(
  { backend, now, sample }: Options,
  { files, folder, edition }: Disk,
): Services {
  const clock = clockFrom(now);

  const catalogueFile = {
    edition,
    open: async () => (await files).open(CATALOGUE_PATH),
    copy: async () => (await files).download(CATALOGUE_PATH, urlOf(shippedCatalogue)),
  };

  return {
    clock,
    appWindow: pageWindow,
    deviceLanguages: () => navigator.languages,
    secrets: browserSecrets,
    biometrics: pageBiometrics,
    hideInAppSwitcher: () => Promise.resolve(),
    notifications: pageNotifications(clock),
    openSettings: () =>
      Promise.resolve().then(() => alert('A phone would open its settings here.')),
    Sprite: BrowserSprite,
    loadChart: () => import('./browser/chart'),
    barcodeCamera: null,
    files: browserFiles,
    sharePdf: browserSharePdf,
    photoFiles: photoFolder(sample ? 'sample-photos' : 'photos'),
    photoPicker: browserPhotoPicker,
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),
    diaryFiles: diaryFilesIn(files, folder),
    catalogueFile,
    connectivity: browserConnectivity,
    ...(backend ? backendClients(backend) : localBackend(catalogueFile, localStorage)),
    copyToClipboard: (text) => navigator.clipboard.writeText(text),
  };
}
