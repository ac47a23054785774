import assert from 'node:assert/strict';
import { bundle } from './bundle';
import { runOnBoth } from './on-both';

export const JOURNEY = 'test/hermes/journey/main.ts';

/** Fails unless the main job, done through the real screens, shows the same on both engines. */
export async function compareJourney(): Promise<string> {
  const { node, hermes } = await runOnBoth<string[]>(await bundle('journey', { main: JOURNEY }));

  assert.deepEqual(hermes, node);
  return `The journey's ${node.length} observations are the same on both engines.`;
}
