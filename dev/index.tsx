import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { App } from '../src/app/app';
import { dropSecondClicks } from './browser/double-clicks';
import { FailedLaunch } from './browser/failed-launch';
import { treatMouseAsFinger } from './browser/mouse-as-finger';
import { handleOverlayKeys } from './browser/overlay-keys';
import { startBrowserDevice, type BrowserDevice } from './browser-device';

/** The app starts at once, as on a phone, and is taken down if its files never come. */
function BrowserApp({ services, ready }: BrowserDevice) {
  const [page, setPage] = useState(<App services={services} />);

  useEffect(() => {
    ready.catch((error: unknown) => setPage(<FailedLaunch error={error} />));
  }, [ready]);

  return page;
}

async function start() {
  try {
    const device = await startBrowserDevice();
    if (!device.isBare) return <BrowserApp {...device} />;

    await device.ready;
    Object.assign(globalThis, { services: device.services });
    return null;
  } catch (error) {
    return <FailedLaunch error={error} />;
  }
}

void start().then((page) => registerRootComponent(() => page));
treatMouseAsFinger();
dropSecondClicks();
handleOverlayKeys();
