import { setImmediate as nextTurn } from 'node:timers/promises';
import { constants, createContext, runInContext, Script } from 'node:vm';
import { oncePerItem } from '../../src/core/text/lazy';
import { createHost } from '../../test/support/host';
import type { Bundle } from './bundle';
import { BUNDLE_NAME, OUTCOME_MARK, resultOf } from './outcome';
import { createRecorder, type Host } from './recording';

const scriptOf = oncePerItem(({ code }: Bundle) => new Script(code, { filename: BUNDLE_NAME }));

async function emptyHost() {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  const sqlite3 = await loadSqlite();
  // It logs each error as well as throwing it, and tests cause many on purpose.
  Object.assign(sqlite3.config, { warn: () => undefined });
  return createHost(sqlite3);
}

/** Timers as the Hermes VM has them: in the order of the calls, whatever their delays. */
function taskQueue() {
  const tasks = new Map<number, () => void>();
  let lastId = 0;

  function add(task: () => void): number {
    tasks.set((lastId += 1), task);
    return lastId;
  }

  return {
    timers: { setTimeout: add, setImmediate: add, clearTimeout: (id: number) => tasks.delete(id) },

    /** False if no task was waiting. */
    runNext(): boolean {
      const [next] = tasks;
      if (!next) return false;

      const [id, task] = next;
      tasks.delete(id);
      task();
      return true;
    },
  };
}

/**
 * Runs a program on V8 with no more globals than the Hermes VM has, and records the host.
 * @param extras Further functions of the host.
 */
export async function runOnNode(program: Bundle, input: unknown, zone: string, extras: Host = {}) {
  const recorder = createRecorder({ ...(await emptyHost()), ...extras });
  const queue = taskQueue();
  const lines: string[] = [];
  const print = (...words: unknown[]) => void lines.push(words.map(String).join(' '));

  // In a context made from an object, every use of a global is many times slower.
  const context = createContext(constants.DONT_CONTEXTIFY);
  Object.assign(context, queue.timers, { print, atob, btoa });
  const Bytes = runInContext('Uint8Array', context) as Uint8ArrayConstructor;
  context.TextEncoder = class extends TextEncoder {
    override encode = (text?: string) => new Bytes(super.encode(text));
  };
  context.recorder = { inputJson: JSON.stringify(input), ask: recorder.ask };

  process.env.TZ = zone;
  scriptOf(program).runInContext(context);
  const hasEnded = () => lines.some((line) => line.startsWith(OUTCOME_MARK));
  do {
    await nextTurn();
  } while (!hasEnded() && ((await recorder.settle()) || queue.runNext()));

  return { result: resultOf(program, 'Node', lines), recording: recorder.recording(input) };
}
