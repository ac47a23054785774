// Runs the app in a browser: with DATABASE_URL against the backend, and otherwise on its stand-ins.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { OUTPUT_DIR } from '../catalogue/output';
import { runCommand } from '../server/commands/run';
import { openPool } from '../server/database';
import { hasCatalogue, loadCatalogue } from '../server/foods/load';
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';

async function startBackend() {
  const settings = readSettings();
  const pool = await openPool(settings.DATABASE_URL);

  // One that is already there may be newer than the app's, which is what the lookup is for.
  if (!(await hasCatalogue(pool))) {
    console.log('Loading the catalogue into the database…');
    await loadCatalogue(pool, OUTPUT_DIR);
  }
  await pool.end();

  return startServer(settings);
}

runCommand(async () => {
  const backend = process.env.DATABASE_URL ? await startBackend() : null;
  if (backend) process.env.EXPO_PUBLIC_BACKEND_URL = backend.url;

  const command = [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost'];
  const expo = spawn(process.execPath, [...command, ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  await backend?.close();
  process.exitCode = expo.exitCode ?? 1;
});
