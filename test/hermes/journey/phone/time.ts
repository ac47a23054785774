const START_MS = Date.parse('2027-01-07T08:30:00+09:00');
const FRAME_MS = 16;

const engineImmediate = globalThis.setImmediate;
const promisesSettled = () => new Promise((resolve) => engineImmediate(resolve));

/** A stopwatch puts its own functions here. */
export const thread = {
  realMs: Date.now,
  /** Moves the clocks by which the app paces long work, though not its dates or its timers. */
  workedMs: () => 0,
  onTaken: () => undefined,
  onFreed: () => undefined,
};

const timers = new Map();
let lastId = 0;
let elapsedMs = 0;

function schedule(run, delayMs, id = (lastId += 1)) {
  timers.set(id, { id, run, dueMs: elapsedMs + Math.max(delayMs || 0, 0) });
  return id;
}

function repeat(run, everyMs) {
  const id = schedule(function tick() {
    schedule(tick, everyMs, id);
    run();
  }, everyMs);
  return id;
}

/** A task of React's may return the rest of its work. */
const scheduleTask = (task, id = (lastId += 1)) =>
  schedule(
    () => {
      const rest = task(false);
      if (typeof rest === 'function') scheduleTask(rest, id);
    },
    0,
    id,
  );

const cancel = (id) => void timers.delete(id);
const now = () => START_MS + Math.floor(elapsedMs);

// Time moves only in `pass`, so a slow engine does the same things in the same order as a fast one.
Object.assign(globalThis, {
  setTimeout: (run, delayMs, ...values) => schedule(() => run(...values), delayMs),
  setInterval: repeat,
  requestAnimationFrame: (run) => schedule(() => run(elapsedMs), FRAME_MS),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
  performance: { now: () => elapsedMs + thread.workedMs() },
  Date: new Proxy(Object.assign(Date, { now: () => now() + thread.workedMs() }), {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [now()], newTarget),
  }),

  // Without a phone's scheduler React renders among the promises, whose order differs by engine.
  nativeRuntimeScheduler: {
    unstable_scheduleCallback: (_priority, task) => scheduleTask(task),
    unstable_cancelCallback: cancel,
    unstable_now: () => elapsedMs,
    // A phone would say yes to a waiting touch, so the thread is as good as free when React asks.
    unstable_shouldYield() {
      thread.onFreed();
      thread.onTaken();
      return false;
    },
    unstable_requestPaint: () => undefined,
  },
});

/** Lets that much time go by. Each timer has a turn of its own, as it has on a phone. */
export async function pass(durationMs) {
  const endMs = elapsedMs + durationMs;
  await promisesSettled();

  for (;;) {
    const [next] = [...timers.values()].sort((a, b) => a.dueMs - b.dueMs || a.id - b.id);
    if (!next || next.dueMs > endMs) break;

    cancel(next.id);
    elapsedMs = next.dueMs;
    thread.onTaken();
    next.run();
    await promisesSettled();
    thread.onFreed();
  }
  elapsedMs = endMs;
}
