import { DATE_ORDERS } from '../../../core/import/cells/day-text';
import type { Answers } from '../../../core/import/reading/reading';
import { yearsBackFrom } from '../../../core/import/rows/calendar';
import { yearOf } from '../../../core/time/dates';
import { useMessages } from '../../../i18n/language-context';
import type { OpenedFile } from '../../../queries/data/import';
import { useToday } from '../../../queries/device/clock';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { Card } from '../../../ui/layout/card';
import { ChoiceRow } from './choice-row';

/** Only these can be taken for one another. */
const ENCODINGS = ['SJIS', 'EUCJP', 'UNICODE'] as const;

/** Another sheet or direction has other columns, to which no earlier answer applies. */
const AFRESH: Answers = {
  tables: undefined,
  leftover: undefined,
  isAcross: undefined,
  order: undefined,
  year: undefined,
};

export interface ReadingProps {
  file: OpenedFile;
  onAnswer: (answers: Answers) => unknown;
  onEncoding: (encoding: (typeof ENCODINGS)[number]) => unknown;
}

/** What holds for the whole file. A choice that makes no difference to it is not shown. */
export function ReadingOptions({ file, onAnswer, onEncoding }: ReadingProps) {
  const { dates, import: words } = useMessages();
  const years = yearsBackFrom(yearOf(useToday()));
  const { reading, people, question, firstYear } = file.preview;
  const labels = words.options;
  const encoding = ENCODINGS.find((each) => each === file.sheets[0]?.encoding);
  const sheets = file.sheets.map(({ name }, value) => ({ value, label: name }));

  return (
    <Card flush>
      {sheets.length > 1 && (
        <ChoiceRow<number | undefined>
          label={labels.sheets}
          options={[...sheets, { value: undefined, label: words.allSheets }]}
          value={reading.sheets.length === 1 ? reading.sheets[0] : undefined}
          onChange={(index) =>
            onAnswer({ ...AFRESH, sheets: index === undefined ? [...sheets.keys()] : [index] })
          }
        />
      )}
      {people.length > 1 && (
        <ChoiceRow
          label={labels.person}
          options={people.map((value) => ({ value, label: value }))}
          value={reading.person ?? null}
          onChange={(person) => onAnswer({ person })}
        />
      )}
      {encoding && (
        <ChoiceRow
          label={labels.encoding}
          options={ENCODINGS.map((value) => ({ value, label: words.encodings[value] }))}
          value={encoding}
          onChange={onEncoding}
        />
      )}
      <ChoiceRow
        label={labels.order}
        options={DATE_ORDERS.map((value) => ({ value, label: words.orders[value] }))}
        value={reading.order}
        onChange={(order) => onAnswer({ order })}
      />
      {(firstYear !== undefined || question?.about === 'year') && (
        <ChoiceRow
          label={labels.year}
          options={years.map((value) => ({ value, label: dates.year(value) }))}
          value={firstYear ?? null}
          onChange={(year) => onAnswer({ year })}
        />
      )}
      {reading.isLaterAfterBreak !== undefined && (
        <SwitchRow
          title={labels.isLaterAfterBreak}
          isOn={reading.isLaterAfterBreak}
          onChange={(isLaterAfterBreak) => onAnswer({ isLaterAfterBreak })}
        />
      )}
      <ChoiceRow
        label={labels.decimalMark}
        options={(['.', ','] as const).map((value) => ({ value, label: words.marks[value] }))}
        value={reading.decimalMark}
        onChange={(decimalMark) => onAnswer({ decimalMark })}
      />
      <SwitchRow
        title={labels.isAcross}
        isOn={reading.isAcross}
        onChange={(isAcross) => onAnswer({ ...AFRESH, isAcross })}
      />
    </Card>
  );
}
