import type { GoalReview } from '../../core/goals/goal-review';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { Character } from '../../ui/characters/character';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { Heading, Subtext } from '../../ui/text/text';
import { useCelebration } from './use-celebration';
import { useGoalQuestion } from './use-goal-question';

/** When a goal has ended or rests on a wrong figure, the target stays until the user chooses. */
export function GoalReviewCard({ review, today }: { review: GoalReview; today: DateKey }) {
  const t = useMessages();
  const celebration = useCelebration();
  const { body, other, main } = useGoalQuestion(review, today);

  return (
    <Card>
      <Row gap="xs">
        <Character mood={review.kind === 'reached' ? celebration : 'calm'} size={72} />
        <Column grow>
          <Heading color="accentText">{t.goal.reviews[review.kind]}</Heading>
          <Subtext>{body}</Subtext>
        </Column>
      </Row>
      <ButtonRow>
        <Button {...other} emphasis="soft" />
        <Button {...main} />
      </ButtonRow>
    </Card>
  );
}
