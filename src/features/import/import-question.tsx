import type { Answers, Question } from '../../core/import/outcomes';
import { DIARY_RANGE, yearOf, type DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { useToday } from '../../queries/device/clock';
import { Speech } from '../../ui/characters/speech';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';
import { useAnnouncement } from '../../ui/status/use-announcement';

function choicesOf(question: Question, today: DateKey, t: Messages): [string, Answers][] {
  switch (question.about) {
    case 'unit':
      return question.choices.map((unit) => [t.transfer.weightUnits[unit], { unit }]);
    case 'order':
      return question.choices.map(({ order, date, hasYear }) => [
        hasYear ? t.dates.dayWithYear(date) : t.dates.monthAndDay(date),
        { order },
      ]);
    case 'year':
      return Array.from({ length: yearOf(today) - yearOf(DIARY_RANGE.from) + 1 }, (_, yearsAgo) => {
        const year = yearOf(today) - yearsAgo;
        return [t.dates.year(year), { year }];
      });
  }
}

interface ImportQuestionProps {
  question: Question;
  onAnswer: (answer: Answers) => unknown;
}

export function ImportQuestion({ question, onAnswer }: ImportQuestionProps) {
  const t = useMessages();
  const today = useToday();
  const text = t.transfer.questions[question.about](question.example);
  useAnnouncement(text);

  return (
    <>
      <Card>
        <Speech mood="curious" text={text} />
      </Card>
      <Card flush>
        {choicesOf(question, today, t).map(([label, answer]) => (
          <ListRow key={label} title={label} onPress={() => onAnswer(answer)} />
        ))}
      </Card>
    </>
  );
}
