import { burnedKcal } from '../../../core/exercise/exercise';
import { kcalOf } from '../../../core/foods/serving';
import { NUTRIENTS } from '../../../core/nutrients/nutrients';
import { DAILY_NUTRIENTS } from '../../../core/nutrition/choices';
import { findPeriod } from '../../../core/periods/period';
import { MAX_DAYS_WITH_MEALS, type Report, type ReportDay } from '../../../core/report/report';
import { mapInSteps, type OnProgress } from '../../../core/tasks/progress';
import { formatKcal, formatNumber, formatTime, joinDetails, NO_FIGURE } from '../../../i18n/format';
import { helpingText, periodName } from '../../../i18n/names';
import {
  amountFigure,
  amountText,
  knownText,
  targetText,
  verdictText,
} from '../../../i18n/nutrient-text';
import { html, note, row, section, table } from './html';
import type { Wording } from './wording';

const kcalText = (kcal: number | null) => (kcal === null ? NO_FIGURE : formatKcal(kcal));

export function averages(report: Report, { t }: Wording) {
  const { countedDays, daysWithinTarget, averageIntakeKcal } = report.summary;
  if (countedDays === 0) return section(t.report.averages, note(t.report.noAverages));

  const { terms } = t.graphs;
  const rows = [
    [
      t.report.energy,
      kcalText(averageIntakeKcal),
      kcalText(report.averageTargetKcal),
      t.report.onTarget(daysWithinTarget, countedDays),
      '',
    ],
    [t.report.burned, kcalText(report.averageExerciseKcal), '', '', ''],
    ...report.nutrients.map((balance) => [
      t.nutrients[balance.key].full,
      amountText(balance),
      balance.target && targetText(balance.key, balance.target, t),
      balance.verdict === 'within'
        ? verdictText(balance, t)
        : html`<b>${verdictText(balance, t)}</b>`,
      html`<small>${knownText(balance, t)}</small>`,
    ]),
  ];

  return section(
    t.report.averages,
    table(['', terms.dailyAverage, terms.target, '', ''], rows.map(row)),
    note(t.report.basis(countedDays, report.dayCount)),
  );
}

export async function dailyTotals(
  { days, today }: Report,
  { t, dayName }: Wording,
  onProgress: OnProgress,
) {
  const heading = (name: string, unit: string) => html`${name}<br /><small>${unit}</small>`;
  const headings = [
    t.dates.date,
    heading(t.report.eaten, 'kcal'),
    ...(['exercise', 'target'] as const).map((term) => heading(t.graphs.terms[term], 'kcal')),
    ...DAILY_NUTRIENTS.map((key) => heading(t.nutrients[key].short, NUTRIENTS[key].unit)),
  ];

  const rowOf = (day: ReportDay) =>
    row([
      dayName(day.date) + (day.isIncomplete || day.date >= today ? ' *' : ''),
      day.status === 'unlogged' ? NO_FIGURE : formatNumber(day.intakeKcal),
      formatNumber(day.exerciseKcal),
      formatNumber(day.targetKcal),
      ...day.totals.map((total) => amountFigure(total).value ?? NO_FIGURE),
    ]);
  const logged = days.filter(({ foods, exercises }) => foods.length + exercises.length > 0);
  const rows = await mapInSteps(logged, rowOf, onProgress);

  return (
    rows.length > 0 &&
    section(t.transfer.subjects.totals, table(headings, rows), note(t.report.marks))
  );
}

function dayTable(day: ReportDay, { t, periods, dayName }: Wording) {
  const line = (name: string, time: string, what: string, detail: string, kcal: number) =>
    html`<tr>
      <th>${name}</th>
      <td>${time}</td>
      <td class="words">${what} <small>${detail}</small></td>
      <td>${formatKcal(kcal)}</td>
    </tr>`;

  const foods = [...periods, null].flatMap((period) =>
    day.foods
      .filter(({ periodId }) => findPeriod(periods, periodId) === period)
      .map((entry, nth) =>
        line(
          nth === 0 ? periodName(period, t) : '',
          formatTime(entry.timeMin),
          entry.name,
          helpingText(entry),
          kcalOf(entry),
        ),
      ),
  );
  const exercises = day.exercises.map((entry, nth) =>
    line(
      nth === 0 ? t.transfer.subjects.exercise : '',
      '',
      entry.name,
      `${entry.minutes} ${t.exercise.minutesUnit}`,
      -burnedKcal(entry),
    ),
  );
  const memo =
    day.note && joinDetails(...day.note.icons.map((icon) => t.memo.iconNames[icon]), day.note.text);

  return html`<table class="day">
    <colgroup>
      <col width="14%" />
      <col width="8%" />
      <col />
      <col width="14%" />
    </colgroup>
    <thead>
      <tr>
        <th colspan="3">${dayName(day.date)}</th>
        <th>${foods.length > 0 && formatKcal(day.intakeKcal)}</th>
      </tr>
    </thead>
    <tbody>
      ${[foods, exercises]}${
        memo &&
        html`<tr>
          <th>${t.import.meanings.memo}</th>
          <td colspan="3" class="words">${memo}</td>
        </tr>`
      }
    </tbody>
  </table>`;
}

export async function meals({ days, dayCount }: Report, wording: Wording, onProgress: OnProgress) {
  const words = wording.t.report;
  if (dayCount > MAX_DAYS_WITH_MEALS) return note(words.tooLongForMeals);

  const listed = days.filter((day) => day.foods[0] ?? day.exercises[0] ?? day.note);
  return section(
    words.meals,
    await mapInSteps(listed, (day) => dayTable(day, wording), onProgress),
  );
}
