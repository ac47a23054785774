/** @jest-environment ./test/catalogue/environment.js */
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { scratchDir } from './fixtures';

const DUMP = 'en.openfoodfacts.org.products.csv.gz';

let respond, dir, command;
const server = createServer((_, response) => respond(response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());
beforeEach(() => {
  dir = scratchDir();
});

function fetchFrom(responder, ...args) {
  respond = responder;
  const mirror = `http://127.0.0.1:${server.address().port}`;
  const script = ['--import', 'tsx', 'catalogue/fetch/main.ts', '--dir', dir, '--mirror', mirror];

  return new Promise((resolve) => {
    command = execFile(process.execPath, [...script, ...args], (error, stdout, stderr) =>
      resolve({ hasFailed: error !== null, output: stdout + stderr }),
    );
  });
}

const sending = (text) => (response) => response.end(text);

const sendingHalf = (then) => (response) =>
  response.writeHead(200, { 'Content-Length': 8 }).write('half', () => then(response));

const filesIn = (folder) =>
  Object.fromEntries(
    readdirSync(dir, { recursive: true })
      .filter((file) => path.dirname(file) === folder)
      .map((file) => [path.basename(file), readFileSync(path.join(dir, file), 'utf8')]),
  );

test('saves each file with progress, except one with the wrong checksum', async () => {
  const { hasFailed, output } = await fetchFrom(sending('x'.repeat(200_000)));

  expect(output).toContain('0.2 of 0.2 MB');
  expect(output).toMatch(/Not saved: its SHA-256 is \w+; expected 0d5a/);
  expect(hasFailed).toBe(true);
  expect(filesIn('mext')).toEqual({});
  expect(Object.keys(filesIn('usda-fndds'))).toHaveLength(2);
});

test('fetches a file again only when asked to', async () => {
  await fetchFrom(sending('old'), 'open-food-facts');
  await fetchFrom(sending('new'), 'open-food-facts');
  expect(filesIn('open-food-facts')).toEqual({ [DUMP]: 'old' });

  const { hasFailed } = await fetchFrom(sending('new'), 'open-food-facts', '--again');
  expect(hasFailed).toBe(false);
  expect(filesIn('open-food-facts')).toEqual({ [DUMP]: 'new' });
});

test.each([
  ['status 404', (response) => response.writeHead(404).end()],
  ['a web page', (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('Hi')],
  ['terminated', sendingHalf((response) => response.destroy())],
  ['aborted', sendingHalf(() => command.kill('SIGINT'))],
])('keeps the old file, and no half of a new one: %s', async (message, responder) => {
  await fetchFrom(sending('old'), 'open-food-facts');

  expect(await fetchFrom(responder, 'open-food-facts', '--again')).toEqual({
    hasFailed: true,
    output: expect.stringContaining(message),
  });
  expect(filesIn('open-food-facts')).toEqual({ [DUMP]: 'old' });
});
