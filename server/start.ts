import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import { openPool } from './database';
import { hasCatalogue } from './foods/search';
import type { Settings } from './settings';

/** A database that has stopped answering is given up on before the app's own five seconds end. */
const QUERY_TIMEOUT_MS = 4000;

const IDLE_CHECK_MS = 50;
const GRACE_MS = 5000;

/** Closing alone would wait for each client that was busy just then to hang up. */
function shutDown(app: FastifyInstance, signal: NodeJS.Signals) {
  app.log.info({ signal }, 'shutting down');
  void app.close();

  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
}

/** Serves until SIGINT or SIGTERM, and then finishes the requests that are under way. */
export async function startServer(settings: Settings) {
  const pool = await openPool(settings.DATABASE_URL, QUERY_TIMEOUT_MS);
  const hasFoods = await hasCatalogue(pool);
  const app = createApp(pool, settings);

  // Not `once`: Ctrl-C arrives both from the terminal and from the parent process.
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => shutDown(app, signal));

  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  if (!hasFoods) app.log.warn('Searches find nothing until `npm run server:load` is run.');
  return { app, url };
}
