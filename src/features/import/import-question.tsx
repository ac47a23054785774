import type { Answers, Question } from '../../core/import/reading/reading';
import { choiceText } from '../../i18n/import-text';
import { useMessages } from '../../i18n/language-context';
import { Speech } from '../../ui/characters/speech';
import { Card } from '../../ui/layout/card';
import { ScrollBody } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { useAnnouncement } from '../../ui/status/use-announcement';

interface ImportQuestionProps {
  question: Question;
  onAnswer: (answer: Answers) => unknown;
  onSeeColumns: () => unknown;
}

export function ImportQuestion({ question, onAnswer, onSeeColumns }: ImportQuestionProps) {
  const t = useMessages();
  const text = t.import.questions[question.about](question.example);
  useAnnouncement(text);

  return (
    <ScrollBody key={question.about}>
      <Card>
        <Speech mood="curious" text={text} />
      </Card>
      <Card flush>
        {question.choices.map(({ value, answer }) => (
          <ListRow
            key={value}
            title={choiceText(question, value, t)}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </Card>
      <Card flush>
        <ListRow title={t.import.seeColumns} onPress={onSeeColumns} />
      </Card>
    </ScrollBody>
  );
}
