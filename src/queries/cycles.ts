import { nextCycle, type Cycle, type CycleMark } from '../core/cycles/cycle';
import {
  CYCLE_TABLES,
  markCycleDay,
  readCycleMarks,
  readCycles,
  unmarkCycleDay,
} from '../core/cycles/cycle-store';
import type { Statements } from '../core/db/database';
import { DIARY_RANGE, type DateKey } from '../core/time/dates';
import { useToday } from './device/clock';
import { useRead, useWrite } from './live/diary';
import { useSetup } from './setup';

interface ShownCycles {
  cycles: readonly Cycle[];
  next: Cycle | null;
  marks: readonly CycleMark[];
}

const NONE: ShownCycles = { cycles: [], next: null, marks: [] };

async function readShownCycles(diary: Statements, today: DateKey): Promise<ShownCycles> {
  const [cycles, marks] = await Promise.all([
    readCycles(diary, today),
    readCycleMarks(diary, DIARY_RANGE),
  ]);
  return { cycles, next: nextCycle(cycles, today), marks };
}

/** Nothing, until the user chooses to follow them. */
export function useShownCycles(): ShownCycles {
  const today = useToday();
  const { followsCycle } = useSetup().settings;

  const { data } = useRead(
    {
      key: ['cycles', today],
      tables: CYCLE_TABLES,
      read: (diary) => readShownCycles(diary, today),
    },
    { subscribed: followsCycle },
  );
  return followsCycle && data ? data : NONE;
}

export const useMarkCycleDay = () => useWrite(markCycleDay);
export const useUnmarkCycleDay = () => useWrite(unmarkCycleDay);
