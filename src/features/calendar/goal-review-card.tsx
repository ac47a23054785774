import { useNavigation } from '@react-navigation/native';
import { maintenanceGoal } from '../../core/goals/goal-plan';
import type { DateKey } from '../../core/time/dates';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { useDieter, useSaveProfileAndGoal } from '../../queries/setup';
import { Character } from '../../ui/characters/character';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { useToast } from '../../ui/overlays/toast';
import { Heading, Subtext } from '../../ui/text/text';
import { useCelebration } from './use-celebration';

interface GoalReviewCardProps {
  outcome: keyof Messages['goal']['outcomes'];
  today: DateKey;
}

/** When a goal has run its course the target stays as it is, and the user chooses what follows. */
export function GoalReviewCard({ outcome, today }: GoalReviewCardProps) {
  const t = useMessages();
  const toast = useToast();
  const navigation = useNavigation();
  const dieter = useDieter();
  const save = useSaveProfileAndGoal();
  const celebration = useCelebration();

  const maintenance = maintenanceGoal(dieter.profile, today);
  const setNewGoal = () => navigation.navigate('Profile', { isNewGoal: true });
  const maintain = () =>
    save(dieter.profile, maintenance).then(() => toast.saved(t.common.saved), toast.failed);

  return (
    <Card>
      <Row gap="xs">
        <Character mood={outcome === 'reached' ? celebration : 'calm'} size={72} />
        <Column grow>
          <Heading color="accentText">{t.goal.outcomes[outcome]}</Heading>
          <Subtext>{t.goal.outcomeBody(formatNumber(maintenance.dailyTargetKcal))}</Subtext>
        </Column>
      </Row>
      <ButtonRow>
        <Button label={t.goal.newGoal} emphasis="soft" onPress={setNewGoal} />
        <Button label={t.goal.maintain} onPress={maintain} />
      </ButtonRow>
    </Card>
  );
}
