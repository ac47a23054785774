import { readdirSync } from 'node:fs';
import path from 'node:path';
import { bundle, PROJECT_DIR, type Program } from './bundle';
import { HOME_ZONE, runOnBoth } from './on-both';

/** Every test in these folders runs on Hermes, unless its file ends in `.node.test.ts`. */
const FOLDERS = ['test/core', 'test/ui'];
const RULE_TEST = /(?<!\.node)\.test\.ts$/;

interface TestResult {
  index: number;
  hasPassed?: true;
  /** The time zone that the test asked for, where the engine was started in another. */
  neededZone?: string;
}

export function ruleTestFiles(): string[] {
  return FOLDERS.flatMap((folder) =>
    readdirSync(path.join(PROJECT_DIR, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => RULE_TEST.test(file))
      .map((file) => `${folder}/${file.replaceAll('\\', '/')}`),
  );
}

async function runIn(program: Program, file: string, zone: string, indexes?: number[]) {
  const { node, hermes } = await runOnBoth<TestResult[]>(program, { file, zone, indexes }, zone);
  if (node.length !== hermes.length) throw new Error('The engines found different tests.');
  return hermes;
}

/** Hermes keeps the time zone in which it started, so it is started again for each other zone. */
async function runFile(program: Program, file: string): Promise<TestResult[]> {
  const atHome = await runIn(program, file, HOME_ZONE);
  const zones = new Set(atHome.flatMap(({ neededZone }) => neededZone ?? []));
  const abroad = [...zones].map((zone) => {
    const indexes = atHome
      .filter(({ neededZone }) => neededZone === zone)
      .map(({ index }) => index);
    return runIn(program, file, zone, indexes);
  });

  return [atHome.filter(({ neededZone }) => !neededZone), ...(await Promise.all(abroad))].flat();
}

async function reportOn(program: Program, file: string): Promise<TestResult[]> {
  const results = await runFile(program, file).catch((error: unknown): TestResult[] => {
    console.log(`● ${file}\n${String(error)}`);
    return [{ index: 0 }];
  });

  const verdict = results.every(({ hasPassed }) => hasPassed) ? 'PASS' : 'FAIL';
  console.log(`${verdict} ${file} (${results.length})`);
  return results;
}

/** Fails unless the files' tests pass on Hermes, each file in an engine of its own. */
export async function runRuleTests(files: string[]): Promise<string> {
  const program = await bundle('rules', { main: 'test/hermes/rules/main.ts', modules: files });
  const results = (await Promise.all(files.map((file) => reportOn(program, file)))).flat();

  const failed = results.filter(({ hasPassed }) => !hasPassed).length;
  if (failed > 0) throw new Error(`${failed} of ${results.length} tests failed.`);
  return `${results.length} tests in ${files.length} files pass on Hermes.`;
}
