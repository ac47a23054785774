// Reads what `npm run -s catalogue` printed, and fails unless it tells of a full catalogue.
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const STANDARD_INPUT = 0;

const fullCatalogue = z.object({
  foods: z.number().min(115_000),
  japaneseFoods: z.number().min(66_000),
  ownFoods: z.number().min(1500),
  brands: z.number().min(9000),
  japaneseBrands: z.number().min(1800),
  japaneseBarcodes: z.number().min(42_000),
  bytes: z.number().max(50e6),
});

const output = readFileSync(STANDARD_INPUT, 'utf8').trimEnd();
console.log(output);

const [summary = '{}'] = /^\{.*\}$/m.exec(output) ?? [];
const { error } = fullCatalogue.safeParse(JSON.parse(summary));
if (error) {
  console.error(`This is not the full catalogue:\n${z.prettifyError(error)}`);
  process.exitCode = 1;
}
