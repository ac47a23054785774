// The backend's own commands on a throw-away database, for the tests and the benchmark.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { Client } from 'pg';

const ADMIN_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

type Environment = Record<string, string>;

async function queryOnce(connectionString: string, text: string) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });

  await client.connect().catch((cause: unknown) => {
    const place = `${client.host}:${client.port}`;
    throw new Error(`No PostgreSQL let us in at ${place}. Start one, or set TEST_DATABASE_URL.`, {
      cause,
    });
  });
  try {
    return (await client.query<Record<string, unknown>>(text)).rows;
  } finally {
    await client.end();
  }
}

/** Starts one of server/commands. */
export function launch([name, ...args]: [string, ...string[]], env: Environment) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `server/commands/${name}.ts`, ...args],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, HOST: '', PORT: '0', WORKERS: '1', ...env },
    },
  );

  // An uncaught error skips every `finally`, and the child would outlive its parent.
  const kill = () => child.kill();
  process.once('exit', kill);
  child.once('close', () => process.off('exit', kill));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  return { child, ended: once(child, 'close').then(() => ({ code: child.exitCode, output })) };
}

async function serve(env: Environment) {
  const { child, ended } = launch(['serve'], env);

  const firstWords = await Promise.race([
    once(child.stdout, 'data'),
    ended.then((end) => end.output),
  ]);
  const url = /http:\/\/[\d.:]+/.exec(String(firstWords))?.[0];
  if (!url) throw new Error(`The server did not start: ${String(firstWords)}`);

  function stop() {
    child.kill();
    return ended;
  }
  return { url, stop };
}

export async function scratchBackend() {
  const name = `diary_test_${randomBytes(6).toString('hex')}`;
  const DATABASE_URL = Object.assign(new URL(ADMIN_URL), { pathname: name }).href;
  const stops: (() => Promise<unknown>)[] = [];
  await queryOnce(ADMIN_URL, `CREATE DATABASE ${name}`);

  return {
    databaseUrl: DATABASE_URL,
    query: (text: string) => queryOnce(DATABASE_URL, text),
    run: (...command: [string, ...string[]]) => launch(command, { DATABASE_URL }).ended,

    async serve(env?: Environment) {
      const server = await serve({ DATABASE_URL, ...env });
      stops.push(server.stop);
      return server;
    },

    /** Stops the servers and drops the database. */
    async remove() {
      await Promise.all(stops.map((stop) => stop()));
      await queryOnce(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
