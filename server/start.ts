import { createApp } from './app';
import { openPool } from './database';
import type { Settings } from './settings';

/** A database that has stopped answering is given up on before the app's own five seconds end. */
const QUERY_TIMEOUT_MS = 4000;

/** Serves until SIGINT or SIGTERM, and then finishes the requests that are under way. */
export async function startServer(settings: Settings) {
  const app = createApp(await openPool(settings.DATABASE_URL, QUERY_TIMEOUT_MS), settings);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  // Not `once`: under npm, Ctrl-C arrives both from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'shutting down');
      void app.close();
    });
  }
  return { url, close: () => app.close() };
}
