/** Called with the share of a long task that is done, from 0 to 1. The task waits for it. */
export type OnProgress = (share: number) => Promise<void>;

/** Returns a function to call after each of `total` steps. */
export function countSteps(total: number, onProgress: OnProgress) {
  let done = 0;
  return () => onProgress((done += 1) / total);
}

/** Maps one item at a time, and reports after each. */
export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result | Promise<Result>,
  onProgress: OnProgress,
) {
  const step = countSteps(items.length, onProgress);
  const results: Result[] = [];

  for (const item of items) {
    results.push(await work(item));
    await step();
  }
  return results;
}

/** Few enough for a phone to get through between two frames. */
const BATCH_ROWS = 100;

export type InBatches = <Item>(
  items: readonly Item[],
  work: (batch: Item[], start: number) => unknown,
) => Promise<void>;

/** Works through lists that hold `total` items between them, and reports after each batch. */
export function pace(total: number, onProgress: OnProgress): InBatches {
  let done = 0;

  return async (items, work) => {
    for (let start = 0; start < items.length; start += BATCH_ROWS) {
      const batch = items.slice(start, start + BATCH_ROWS);
      await work(batch, start);
      await onProgress((done += batch.length) / total);
    }
  };
}

/** `flatMap` for a long list. */
export async function flatMapPaced<Item, Result>(
  items: readonly Item[],
  onProgress: OnProgress,
  resultsOf: (item: Item, index: number) => Result | readonly Result[],
) {
  const results: Result[] = [];
  await pace(items.length, onProgress)(items, (batch, start) =>
    results.push(...batch.flatMap((item, nth) => resultsOf(item, start + nth))),
  );
  return results;
}

/** Maps one step's progress onto its part of the whole task. */
export const stretch =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  (share) =>
    onProgress(from + share * (to - from));

/** With the step that passes it, this stays under the 50 ms that a touch may have to wait. */
const TURN_MS = 20;

/** A phone works on the app's own thread, so a task pauses for touches and for the screen. */
export function pausingToDraw(drawProgress?: (share: number) => void): OnProgress {
  let resumedAtMs = Date.now();

  return async (share) => {
    if (Date.now() - resumedAtMs < TURN_MS) return;

    drawProgress?.(share);
    await new Promise<void>((resume) => setTimeout(resume, 0));
    resumedAtMs = Date.now();
  };
}
