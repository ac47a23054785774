import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import type { Program } from './bundle';
import { runOnHermes } from './on-hermes';
import { runOnNode } from './on-node';

export const HOME_ZONE = 'Asia/Tokyo';

const onFreeCore = pLimit(availableParallelism());
// Runs are queued, since this process can be in only one time zone at a time.
const inTurn = pLimit(1);

/** Runs a program on Node, then on Hermes with the answers that the host gave it on Node. */
export function runOnBoth<Result>(program: Program, input: unknown = null, zone = HOME_ZONE) {
  return onFreeCore(async () => {
    const { result, recording } = await inTurn(() => runOnNode(program, input, zone));
    const results = { node: result, hermes: await runOnHermes(program, recording, zone) };
    return results as Record<'node' | 'hermes', Result>;
  });
}
