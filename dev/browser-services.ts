import shippedCatalogue from '../assets/catalogue/catalogue.db';
import editionFile from '../assets/catalogue/edition.txt';
import { backendClients } from '../src/adapters/backend/clients';
import { dateKeyOf } from '../src/domain/dates';
import type { Services } from '../src/services';
import { pageWindow } from './app-window';
import { urlOf } from './asset-url';
import { pageBiometrics } from './biometrics';
import { clockFrom } from './clock';
import { browserConnectivity } from './connectivity';
import { browserFiles } from './files';
import { localBackend } from './local/backend';
import { pageNotifications } from './notifications';
import type { Options } from './options';
import { openPhotoFolder } from './photo-files';
import { browserPhotoPicker } from './photo-picker';
import { fillSampleDiary } from './sample/fill-diary';
import { browserSecrets } from './secrets';
import { diaryFilesIn, mountBrowserFiles } from './sqlite/browser-files';

const CATALOGUE_PATH = '/catalogue.db';
const SAMPLE_PREFIX = '/sample-';

async function fetchEdition() {
  const response = await fetch(urlOf(editionFile), { cache: 'no-cache' });
  return (await response.text()).trim();
}

export async function createBrowserServices({ backend, now, sample }: Options): Promise<Services> {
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
    loadChart: () => import('./chart'),
    barcodeCamera: null,
    files: browserFiles,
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
  return services;
}
