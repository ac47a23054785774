import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { App } from '../src/App';
import { messageOf } from '../src/domain/failure';
import { useFontsSettled } from '../src/ui/theme/fonts';
import { createBrowserServices } from './browser-services';
import { treatMouseAsFinger } from './mouse-as-finger';
import { parseOptions } from './options';
import { handleOverlayKeys } from './overlay-keys';

async function start(): Promise<ReactNode> {
  try {
    const options = parseOptions(location.search);
    const services = await createBrowserServices(options);
    if (options.bare === undefined) return <App services={services} />;

    Object.assign(globalThis, { services });
    return null;
  } catch (error) {
    return <p role="alert">{messageOf(error)}</p>;
  }
}

treatMouseAsFinger();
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
