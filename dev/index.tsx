import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { App } from '../src/app/app';
import { useFontsSettled } from '../src/ui/theme/fonts';
import { dropSecondClicks } from './browser/double-clicks';
import { FailedLaunch } from './browser/failed-launch';
import { treatMouseAsFinger } from './browser/mouse-as-finger';
import { handleOverlayKeys } from './browser/overlay-keys';
import { createBrowserServices } from './browser-services';
import { parseOptions } from './options';

async function start(): Promise<ReactNode> {
  try {
    const options = parseOptions(location.search);
    const services = await createBrowserServices(options);
    if (options.bare === undefined) return <App services={services} />;

    Object.assign(globalThis, { services });
    return null;
  } catch (error) {
    return <FailedLaunch error={error} />;
  }
}

treatMouseAsFinger();
dropSecondClicks();
handleOverlayKeys();
const started = start();

function BrowserEntry() {
  const [page, setPage] = useState<ReactNode>(null);
  useEffect(() => void started.then(setPage), []);
  // A phone has its services at once. Here the fonts load while the worker starts.
  useFontsSettled();

  return page;
}

registerRootComponent(BrowserEntry);
