import cluster from 'node:cluster';
import { openPool } from '../database';
import { readSettings } from '../settings';
import { runWorkers } from '../workers';
import { runCommand } from './run';

runCommand(async () => {
  const settings = readSettings();

  if (cluster.isPrimary) {
    // Tried here first, so that a wrong address is told once and not by every worker.
    const pool = await openPool(settings.DATABASE_URL);
    await pool.end();
    runWorkers(settings.WORKERS);
  } else {
    // Loaded only here, since the primary serves nothing itself.
    const { startServer } = await import('../start');
    const { app } = await startServer(settings);
    app.server.on('close', () => cluster.worker?.disconnect());
  }
});
