import { roundTo } from '../../src/core/numbers/numbers';

/** The sample leaves these measures off, so they appear once they are turned on in Settings. */
export function measuresOn(daysAgo: number, scaleKg: number) {
  const wobble = Math.sin(daysAgo * 1.7);
  const daily = [
    { measureId: 'steps', slot: 'allDay', value: Math.round(7400 + 2600 * wobble) },
    { measureId: 'water', slot: 'allDay', value: 200 * Math.round(7 + 2 * wobble) },
    {
      measureId: 'bloodPressure',
      slot: 'morning',
      value: Math.round(118 + 6 * wobble),
      secondValue: Math.round(76 + 4 * wobble),
    },
  ];
  const waist = { measureId: 'waist', slot: 'allDay', value: roundTo(scaleKg * 1.25, 1) };

  return daysAgo % 7 === 0 ? [...daily, waist] : daily;
}
