import { AppState } from 'react-native';
import type { Clock } from '../../platform/clock/clock';

type Subscribe = (onTick: () => void) => () => void;

const MINUTE_MS = 60_000;

/**
 * Signals each full minute and each return to the app. One timer set for midnight would miss a
 * change of time zone, and stands still while the phone sleeps.
 */
function watchClock(clock: Clock, onTick: () => void) {
  let timer: ReturnType<typeof setTimeout>;

  function tick() {
    onTick();
    timer = setTimeout(tick, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
  }

  tick();
  const listener = AppState.addEventListener('change', onTick);

  return () => {
    clearTimeout(timer);
    listener.remove();
  };
}

function shareWatch(clock: Clock): Subscribe {
  const listeners = new Set<() => void>();
  let stop: () => void;

  return (onTick) => {
    if (listeners.size === 0) stop = watchClock(clock, () => listeners.forEach((tell) => tell()));
    listeners.add(onTick);

    return () => {
      listeners.delete(onTick);
      if (listeners.size === 0) stop();
    };
  };
}

const watches = new WeakMap<Clock, Subscribe>();

/** A screen has dozens of listeners, which share one timer. */
export function ticksOf(clock: Clock): Subscribe {
  const subscribe = watches.get(clock) ?? shareWatch(clock);
  watches.set(clock, subscribe);
  return subscribe;
}
