import shippedCatalogue from '../assets/catalogue/catalogue.db';
import editionFile from '../assets/catalogue/edition.txt';
import { dateKeyOf } from '../src/core/time/dates';
import { backendClients } from '../src/platform/backend/http-clients';
import type { Services } from '../src/platform/services';
import { pageWindow } from './browser/app-window';
import { urlOf } from './browser/asset-url';
import { pageBiometrics } from './browser/biometrics';
import { clockFrom } from './browser/clock';
import { browserConnectivity } from './browser/connectivity';
import { browserFiles } from './browser/files';
import { pageNotifications } from './browser/notifications';
import { openPhotoFolder } from './browser/photo-files';
import { browserPhotoPicker } from './browser/photo-picker';
import { browserSharePdf } from './browser/printer';
import { browserSecrets } from './browser/secrets';
import { BrowserSprite } from './browser/sprite';
import { localBackend } from './local/backend';
import type { Options } from './options';
import { fillSampleDiary } from './sample/fill-diary';
import { skipOnboarding } from './sample/skip-onboarding';
import { diaryFilesIn, mountBrowserFiles } from './sqlite/browser-files';

const CATALOGUE_PATH = '/catalogue.db';
const SAMPLE_PREFIX = '/sample-';

async function fetchEdition() {
  const response = await fetch(urlOf(editionFile), { cache: 'no-cache' });
  return (await response.text()).trim();
}

export async function createBrowserServices(options: Options): Promise<Services> {
  const { backend, now, ready, sample } = options;
  const [files, edition] = await Promise.all([mountBrowserFiles(), fetchEdition()]);
  const clock = clockFrom(now);

  // A sample has a folder of its own, so trying one never touches the diary kept in this browser.
  const diaryFolder = sample ? `${SAMPLE_PREFIX}${sample}-${dateKeyOf(clock.now())}/` : '/';

  const catalogueFile = {
    edition,
    open: () => files.open(CATALOGUE_PATH),
    copy: () => files.download(CATALOGUE_PATH, urlOf(shippedCatalogue)),
  };

  const services: Services = {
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
    photoFiles: await openPhotoFolder(sample ? 'sample-photos' : 'photos'),
    photoPicker: browserPhotoPicker,
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),
    diaryFiles: diaryFilesIn(files, diaryFolder),
    catalogueFile,
    connectivity: browserConnectivity,
    ...(backend ? backendClients(backend) : localBackend(catalogueFile, localStorage)),
    copyToClipboard: (text) => navigator.clipboard.writeText(text),
  };

  if (sample) {
    for (const path of await files.list()) {
      if (path.startsWith(SAMPLE_PREFIX) && !path.startsWith(diaryFolder)) await files.remove(path);
    }
    await fillSampleDiary(services, sample);
  }
  if (ready !== undefined) await skipOnboarding(services);
  return services;
}
