import { z } from 'zod';
import { patternFaults } from './pattern-faults';

const HERMES_MAGIC = 'c61fbc03c103191f';
const NOT_FOR_PHONES = /^\/?(dev|test)\/|node_modules\/(@sqlite\.org|comlink|react-native-web)\//;

const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string()),
});

/** What makes a bundle unfit for a phone, a sentence for each fault. */
export function bundleFaults(bundle: Buffer, sourceMap: unknown): string[] {
  if (bundle.toString('hex', 0, 8) !== HERMES_MAGIC) return ['It is not Hermes bytecode.'];

  const { sources, sourcesContent } = sourceMapSchema.parse(sourceMap);
  const modules = sources.map((source, at) => ({
    file: source.replaceAll('\\', '/'),
    code: sourcesContent[at] ?? '',
  }));
  // If the map held its files in some other way, the tests below would pass whatever was in it.
  if (!modules.some(({ file, code }) => file === '/src/app/app.tsx' && code !== '')) {
    return ['Its source map does not hold the app.'];
  }

  return modules.flatMap(({ file, code }) =>
    NOT_FOR_PHONES.test(file) ? [`${file} is not for phones.`] : patternFaults(file, code),
  );
}
