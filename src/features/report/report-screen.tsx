import { useState } from 'react';
import { MAX_DAYS_WITH_MEALS } from '../../core/report/report';
import { stretch } from '../../core/tasks/progress';
import { LANGUAGES } from '../../core/text/language';
import { daysBetween } from '../../core/time/dates';
import { joinDetails } from '../../i18n/format';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { spanText } from '../../i18n/names';
import { CyclesSwitch } from '../../parts/export/cycles-switch';
import { useRangeChoice } from '../../parts/export/use-range-choice';
import { useRowCounts } from '../../queries/data/export';
import { useReadReport, useSharePdf } from '../../queries/data/report';
import { useSetup } from '../../queries/setup';
import { Speech } from '../../ui/characters/speech';
import { Button } from '../../ui/controls/button';
import { ChipGroup } from '../../ui/controls/chip-group';
import { SwitchRow } from '../../ui/controls/switch-row';
import { Card } from '../../ui/layout/card';
import { ScrollScreen } from '../../ui/layout/screen';
import { SectionTitle } from '../../ui/lists/section-title';
import { useTask } from '../../ui/overlays/use-task';
import { Caption } from '../../ui/text/text';
import { reportDocument } from './pages/document';

export function ReportScreen() {
  const t = useMessages();
  const run = useTask();
  const readReport = useReadReport();
  const sharePdf = useSharePdf();
  const { periods, settings } = useSetup();

  const { range, chips } = useRangeChoice(['week', 'fortnight', 'month', 'quarter'], 'fortnight');
  const [language, setLanguage] = useState(useLanguage());
  const [withMemos, setWithMemos] = useState(false);
  const [withCycles, setWithCycles] = useState(false);
  const loggedDays = useRowCounts({ range, withCycles }).data?.totals;

  const share = () =>
    run(t.report.task, async (onProgress) => {
      const report = await readReport(
        { range, withMemos, withCycles },
        stretch(onProgress, 0, 0.6),
      );
      const choices = { language, periods, units: settings.units };
      await sharePdf(await reportDocument(report, choices, stretch(onProgress, 0.6, 1)));
    });

  return (
    <ScrollScreen
      title={t.report.title}
      footer={<Button label={t.report.make} icon="export" onPress={share} />}
    >
      <Card>
        <Speech mood="happy" text={t.report.tip} />
        <Caption>{t.report.contents}</Caption>
      </Card>
      <SectionTitle>{t.transfer.range}</SectionTitle>
      <Card>
        {chips}
        <Caption>
          {joinDetails(spanText(range, t), loggedDays === 0 && t.transfer.noEntries)}
        </Caption>
        {daysBetween(range.from, range.to) >= MAX_DAYS_WITH_MEALS && (
          <Caption>{t.report.tooLongForMeals}</Caption>
        )}
      </Card>
      <SectionTitle>{t.report.language}</SectionTitle>
      <Card>
        <ChipGroup
          label={t.report.language}
          options={LANGUAGES.map((value) => ({ value, label: t.report.languages[value] }))}
          value={language}
          onChange={setLanguage}
        />
      </Card>
      <Card flush>
        <SwitchRow title={t.report.withMemos} isOn={withMemos} onChange={setWithMemos} />
        <CyclesSwitch isOn={withCycles} onChange={setWithCycles} />
      </Card>
    </ScrollScreen>
  );
}
