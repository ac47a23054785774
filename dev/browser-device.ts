import editionFile from '../assets/catalogue/edition.txt';
import { dateKeyOf } from '../src/core/time/dates';
import type { Services } from '../src/platform/services';
import { urlOf } from './browser/asset-url';
import { loadFonts } from './browser/fonts';
import { createBrowserServices } from './browser-services';
import { parseOptions } from './options';
import { fillSampleDiary, type Sample } from './sample/fill-diary';
import { skipOnboarding } from './sample/skip-onboarding';
import { diaryFilesIn, mountBrowserFiles, type BrowserFiles } from './sqlite/browser-files';

const SAMPLE_PREFIX = '/sample-';
/** An empty file, which spares a launch the opening of a sample just to look. Erasing removes it. */
const FILLED_MARK = 'diary-filled';

async function fetchEdition() {
  const response = await fetch(urlOf(editionFile), { cache: 'no-cache' });
  return (await response.text()).trim();
}

/** Only one sample is kept. */
async function prepareSample(services: Services, sample: Sample, files: BrowserFiles) {
  const folder = services.diaryFiles.pathOf('');
  const paths = await files.list();
  if (paths.includes(folder + FILLED_MARK)) return;

  for (const path of paths) {
    if (path.startsWith(SAMPLE_PREFIX) && !path.startsWith(folder)) await files.remove(path);
  }
  await fillSampleDiary(services, sample);
  await (await services.diaryFiles.open(FILLED_MARK)).close();
}

/**
 * Gives the services before SQLite's worker is up, so that the app's code loads meanwhile. The
 * diary's files answer once all is `ready`, and the app draws no text before it has seen them.
 */
export async function startBrowserDevice() {
  const files = mountBrowserFiles();
  // A failure is reported by `ready`, which may not be listening yet.
  files.catch(() => undefined);
  const fonts = loadFonts();

  // Nothing else comes before this wait, since a browser starts no worker while the page is busy.
  const edition = await fetchEdition();

  const options = parseOptions(location.search);
  const { now = new Date(), sample } = options;
  // A sample has a folder of its own, so trying one never touches the diary kept in this browser.
  const folder = sample ? `${SAMPLE_PREFIX}${sample}-${dateKeyOf(now)}/` : '/';
  const services = createBrowserServices(options, { files, folder, edition });

  const ready = files.then(async (mounted) => {
    if (sample) await prepareSample(services, sample, mounted);
    if (options.ready !== undefined) await skipOnboarding(services);
    await fonts;
    return mounted;
  });

  return {
    services: { ...services, diaryFiles: diaryFilesIn(ready, folder) },
    ready,
    isBare: options.bare !== undefined,
  };
}

export type BrowserDevice = Awaited<ReturnType<typeof startBrowserDevice>>;
