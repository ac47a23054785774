// Runs the app's code on the engine that it ships on. Arguments choose files by part of their path.
import { parseArgs } from 'node:util';
import { compareJourney, JOURNEY } from './journey';
import { ruleTestFiles, runRuleTests } from './rules';
import { compareSearch, SEARCH } from './search';
import { vmPath } from './vm-path';

function fail(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { positionals: filters } = parseArgs({ allowPositionals: true });
  const isChosen = (file: string) =>
    filters.length === 0 || filters.some((part) => file.includes(part));
  console.log(`Hermes is ${vmPath()}`);

  const ruleTests = ruleTestFiles().filter(isChosen);
  const stages = [
    ruleTests.length > 0 && (() => runRuleTests(ruleTests)),
    isChosen(SEARCH) && (() => compareSearch(process.env.SEARCH_QUERIES)),
    isChosen(JOURNEY) && compareJourney,
  ].filter((stage) => stage !== false);
  if (stages.length === 0) throw new Error(`No test's path holds ${filters.join(' or ')}.`);

  for (const stage of stages) await stage().then(console.log, fail);
}

main().catch(fail);
