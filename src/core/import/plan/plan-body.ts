import * as measures from '../../measures/measure';
import { groupBy } from '../../numbers/group-by';
import { roundTo, sum } from '../../numbers/numbers';
import type { Findings } from '../rows/read-rows';
import { isLonger } from '../rows/row';
import { WEIGHT_JUMP_KG } from './jumps';
import type { Addition, Planning } from './plan';

const slotKey = ({ date, slot }: { date: string; slot: string }) => `${date} ${slot}`;

const byTime = (a: { timeMin: number }, b: { timeMin: number }) => a.timeMin - b.timeMin;

/** One that differs from the diary's own for that day is kept apart, to be asked about. */
function offer(addition: Addition, text: string, { skip, today }: Planning): Addition[] {
  const { line, entry } = addition;
  const old: Record<string, unknown> | undefined = addition.replaces;
  const isKnown = old && Object.entries(entry).every(([key, value]) => old[key] === value);

  if (isKnown) return skip({ line, ...entry }, 'known', text);
  if (entry.date > today) return skip({ line, ...entry }, 'futureWeight', text);
  return [old ? { ...addition, doubt: 'differs' } : addition];
}

/** The earliest weigh-in of each morning and evening. */
export function planWeighIns(found: Findings['body'], planning: Planning) {
  const logged = new Map(planning.entries.body.map((entry) => [slotKey(entry), entry]));
  const slots = groupBy(found, slotKey);
  const { weight } = planning.words;

  return [...slots].flatMap(([key, rows]) => {
    const weighIn = rows.sort(byTime).find((row) => row.weightKg);
    const fat = weighIn?.bodyFatPct === null ? rows.find((row) => !row.weightKg) : weighIn;

    for (const row of rows.filter((each) => each !== weighIn && each !== fat)) {
      const text = row.weightKg ? weight(row.weightKg) : `${row.bodyFatPct ?? ''}%`;
      planning.skip(row, weighIn ? 'laterWeighIn' : 'noWeight', text);
    }
    if (!weighIn?.weightKg) return [];

    // A diary that held one weigh-in a day has filed each under the morning.
    const { line, date, weightKg: kg } = weighIn;
    const isSame = (old?: { weightKg: number }) =>
      old && roundTo(old.weightKg, 1) === roundTo(kg, 1);
    const morning = slots.has(`${date} morning`) ? undefined : logged.get(`${date} morning`);
    const replaces = logged.get(key) ?? [morning].find(isSame);

    const weightKg = [replaces].find(isSame)?.weightKg ?? kg;
    const bodyFatPct = fat?.bodyFatPct ?? replaces?.bodyFatPct ?? null;
    const entry = { date, slot: (replaces ?? weighIn).slot, weightKg, bodyFatPct };
    const isOdd = rows.some((row) => Math.abs((row.weightKg ?? kg) - kg) > WEIGHT_JUMP_KG.atOnce);
    const doubt = isOdd ? 'weightJump' : undefined;
    return offer({ subject: 'body', line, entry, replaces, doubt }, weight(weightKg), planning);
  });
}

/** Makes a measure of the user's own if the diary lacks it. */
function measureOf(kind: Findings['measures'][number]['kind'], known: measures.Measure[]) {
  if (typeof kind === 'string') return known.find(({ id }) => id === kind);

  if (kind.name && !isLonger(kind.name) && !known.some(({ name }) => name === kind.name)) {
    const last = Math.max(...known.map(({ id }) => Number(id.split(':')[1] ?? 0)));
    const choices = { isOn: false, goal: null, secondGoal: null };
    known.push({ id: `own:${last + 1}`, range: measures.OWN_MEASURE_RANGE, ...kind, ...choices });
  }
  return known.find(({ name }) => name === kind.name);
}

/** A day's first reading or, of steps and water, the sum of its different ones. */
export function planMeasures(found: Findings['measures'], planning: Planning) {
  const { skip, entries } = planning;
  const logged = new Map(
    entries.measures.map((entry) => [slotKey(entry) + entry.measureId, entry]),
  );

  return [...groupBy(found, ({ kind }) => measureOf(kind, planning.measures))].flatMap(
    ([measure, all]) => {
      if (!measure) return all.flatMap((row) => skip(row, 'nothing', String(row.value)));

      const slotOf = (row: (typeof all)[number]) => measures.slotFor(measure, row.slot);
      return [...groupBy(all, (row) => `${row.date} ${slotOf(row)}`)].flatMap(([key, rows]) => {
        const [first, ...later] = rows.sort(byTime);
        if (!first) return [];

        const { line, date, secondValue } = first;
        const parts = new Map(rows.map(({ timeMin, value }) => [`${timeMin} ${value}`, value]));
        const value = measure.isTotal ? sum([...parts.values()]) : first.value;
        if (value > measure.range.max) return skip(first, 'outOfRange', String(value));

        // A scale's later row is listed once, for its weight.
        const unlisted = later.filter((row) => !measure.isTotal && !row.hasWeight);
        for (const row of unlisted) skip(row, 'laterWeighIn', String(row.value));

        const entry = { date, measureId: measure.id, slot: slotOf(first), value, secondValue };
        const replaces = logged.get(key + measure.id);
        return offer({ subject: 'measures', line, entry, replaces }, String(value), planning);
      });
    },
  );
}

export function planCycles(found: Findings['cycles'], planning: Planning) {
  const logged = new Map(planning.entries.cycles.map((entry) => [entry.date, entry]));

  return [...new Map(found.map((row) => [row.date, row])).values()].flatMap(({ line, ...entry }) =>
    offer({ subject: 'cycles', line, entry, replaces: logged.get(entry.date) }, '', planning),
  );
}
