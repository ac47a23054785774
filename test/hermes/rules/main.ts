import { fn, spyOn } from '@vitest/spy';
import '../../support/seed';
import { errorText } from '../engine/error-text';
import { collectTests } from './collect';
import { expect } from './expect';

async function runHooks(groups, moment) {
  for (const hook of groups.flatMap((group) => group[moment])) await hook();
}

/** Runs a test with its hooks, and those of the groups that begin or end with it. */
async function runTest({ groups, body }, previous, next) {
  const groupsWithout = (other) => groups.filter((group) => !other?.groups.includes(group));

  try {
    await runHooks(groupsWithout(previous), 'beforeAll');
    await runHooks(groups, 'beforeEach');
    await body();
  } finally {
    await runHooks([...groups].reverse(), 'afterEach');
    await runHooks(groupsWithout(next).reverse(), 'afterAll');
  }
}

/** Runs a file's tests, or those with the given indexes, in an engine that started in `zone`. */
export default async function runFile({ file, zone, indexes }, modules) {
  function setTimeZone(neededZone) {
    if (neededZone === zone) return;
    throw Object.assign(new Error('On Hermes, a test has one time zone.'), { neededZone });
  }

  Object.assign(globalThis, { expect, setTimeZone, jest: { fn, spyOn } });
  const tests = collectTests(modules[file]).filter(({ index }) => indexes?.includes(index) ?? true);
  const results = [];

  for (const [at, test] of tests.entries()) {
    const verdict = await runTest(test, tests[at - 1], tests[at + 1]).then(
      () => ({ hasPassed: true }),
      (error) => {
        // Only a file's first run can hand a test on to another zone's.
        if (error?.neededZone && !indexes) return { neededZone: error.neededZone };
        print(`● ${file} › ${test.title}\n${errorText(error)}`);
      },
    );
    results.push({ index: test.index, ...verdict });
  }
  return results;
}
