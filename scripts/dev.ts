// Runs the app in a browser: with DATABASE_URL against the backend, and otherwise on its stand-ins.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { OUTPUT_DIR } from '../catalogue/build/output';
import { runCommand } from '../server/commands/run';
import { openPool } from '../server/database';
import { loadCatalogue } from '../server/foods/load';
import { hasCatalogue } from '../server/foods/search';
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';

async function startBackend() {
  const settings = readSettings();
  const pool = await openPool(settings.DATABASE_URL);

  // A catalogue that is already loaded is kept, since it may be newer than the app's.
  if (!(await hasCatalogue(pool))) {
    console.log('Loading the catalogue into the database…');
    await loadCatalogue(pool, OUTPUT_DIR);
  }
  await pool.end();

  return startServer(settings);
}

/** Runs npm's own script rather than `npm`, which on Windows would need a shell and quoting. */
function startExpo(options: string[]) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Start this with `npm run dev`.');

  const script = ['run', '-s', 'expo:offline', '--', 'start', 'dev', '--localhost', ...options];
  return spawn(process.execPath, [npm, ...script], { stdio: 'inherit' });
}

runCommand(async () => {
  const backend = process.env.DATABASE_URL ? await startBackend() : null;
  if (backend) process.env.EXPO_PUBLIC_BACKEND_URL = backend.url;

  const expo = startExpo(process.argv.slice(2));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  await backend?.app.close();
  process.exitCode = expo.exitCode ?? 1;
});
