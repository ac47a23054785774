import './globals';
import { errorText } from './error-text';
import { hostOver } from './host';
import { replayOf } from './replay';

const { print, recorder, HermesInternal } = globalThis;

const linkToHost = () =>
  recorder
    ? { input: JSON.parse(recorder.inputJson), ask: recorder.ask, end: () => undefined }
    : replayOf(HermesInternal.getEpilogues().findLast(Boolean));

async function run(loadMain, modules) {
  const link = linkToHost();
  globalThis.host = hostOver(link);

  const result = await loadMain().default(link.input, modules);
  link.end();
  return result;
}

/** Runs a program's main function on either engine, and prints how it ended. */
export async function start(loadMain, modules) {
  const outcome = await run(loadMain, modules).then(
    (result) => ({ result }),
    (error) => ({ error: errorText(error) }),
  );

  print(`@outcome ${JSON.stringify(outcome)}`);
}
