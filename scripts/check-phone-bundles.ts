// Fails unless both phones' bundles are Hermes bytecode, with no stand-in or test code in them and
// no regular expression that Hermes gets wrong.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { bundleFaults } from './phone-bundles/bundle-faults';

const DIST = path.join(__dirname, '../dist');

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});

const read = (file: string) => readFileSync(path.join(DIST, file));
const readJson = (file: string): unknown => JSON.parse(read(file).toString());

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const faults = bundleFaults(read(bundle), readJson(`${bundle}.map`));

  if (faults.length > 0) {
    console.error([`The ${platform} bundle is refused.`, ...faults].join('\n  '));
    process.exitCode = 1;
  } else {
    console.log(
      `The ${platform} bundle is Hermes bytecode, with nothing of dev/ or test/ and no refused pattern.`,
    );
  }
}
