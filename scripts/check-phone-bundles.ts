// Fails unless both phones' bundles are Hermes bytecode with no stand-in or test code in them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const DIST = path.join(__dirname, '../dist');
const HERMES_MAGIC = 'c61fbc03c103191f';
const NOT_FOR_PHONES = /^\/?(dev|test)\/|node_modules\/(@sqlite\.org|comlink|react-native-web)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const readJson = (file: string): unknown => JSON.parse(readFileSync(path.join(DIST, file), 'utf8'));

function faultsOf(bundle: string): string[] {
  const bytes = readFileSync(path.join(DIST, bundle));
  if (bytes.toString('hex', 0, 8) !== HERMES_MAGIC) return ['is not Hermes bytecode'];

  const sources = sourceMapSchema
    .parse(readJson(`${bundle}.map`))
    .sources.map((source) => source.replaceAll('\\', '/'));
  // If the map named files in some other way, the test below would pass whatever was in it.
  if (!sources.includes('/src/App.tsx')) return ['has a source map that does not list the app'];

  return sources.filter((source) => NOT_FOR_PHONES.test(source)).map((source) => `holds ${source}`);
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const faults = faultsOf(bundle);
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`);

  if (faults.length > 0) process.exitCode = 1;
  else console.log(`The ${platform} bundle is Hermes bytecode, with nothing of dev/ or test/.`);
}
