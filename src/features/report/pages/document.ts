import { fileNameOf } from '../../../core/export/selection';
import { MAX_DAYS_WITH_MEALS, type Report } from '../../../core/report/report';
import { stretch, type OnProgress } from '../../../core/tasks/progress';
import { ageOn } from '../../../core/time/dates';
import { joinDetails } from '../../../i18n/format';
import { spanText } from '../../../i18n/names';
import { translations } from '../../../i18n/translations';
import { unitText } from '../../../i18n/unit-text';
import { bodyRecords, weight } from './body-sections';
import { averages, dailyTotals, meals } from './food-sections';
import { html, note, type Content } from './html';
import { MARGIN_PT, STYLE } from './style';
import type { Wording } from './wording';

const SECTIONS = [averages, weight, dailyTotals, bodyRecords, meals];

/** The app knows no name, so the page leaves a line for one. */
function header({ range, today, profile }: Report, { t, units }: Wording) {
  const person = joinDetails(
    t.profile.sexes[profile.sex],
    t.report.age(ageOn(today, profile.birthDate)),
    unitText(units).height(profile.heightCm),
  );

  return html`<header>
    <div>
      <h1>${t.report.heading}</h1>
      <p><b>${spanText(range, t)}</b> · ${person}</p>
    </div>
    <p class="name">${t.report.name}</p>
  </header>`;
}

export async function reportDocument(
  report: Report,
  choices: Pick<Wording, 'language' | 'units' | 'periods'>,
  onProgress: OnProgress,
) {
  const t = translations[choices.language];
  const dayName = report.dayCount > MAX_DAYS_WITH_MEALS ? t.dates.dayWithYear : t.dates.day;
  const wording = { ...choices, t, dayName };

  const sections: Content[] = [];
  for (const [index, write] of SECTIONS.entries()) {
    const onPart = stretch(onProgress, index / SECTIONS.length, (index + 1) / SECTIONS.length);
    sections.push(await write(report, wording, onPart));
  }

  const page = html`<!doctype html>
    <html lang="${choices.language}">
      <head>
        <meta charset="utf-8" />
        <title>${t.report.heading}</title>
        ${{ markup: `<style>${STYLE}</style>` }}
      </head>
      <body>
        ${header(report, wording)} ${sections}
        ${note(t.report.closing(t.dates.dayWithYear(report.today)))}
      </body>
    </html>`;

  return {
    name: fileNameOf('report', report.range, report.today),
    html: page.markup,
    marginPt: MARGIN_PT,
  };
}
