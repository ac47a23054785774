import { earliestSafeDate } from '../../domain/goal-plan';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { space } from '../../ui/theme/tokens';
import type { ProfileForm } from './use-profile-form';

export function TooFastNotice({ form }: { form: ProfileForm }) {
  const t = useMessages();
  const styles = useStyles();
  if (form.output?.goal.warning !== 'tooFast') return null;

  const { profile, goal } = form.output;
  const safeDate = earliestSafeDate(profile, goal.targetWeightKg, goal.startDate);

  return (
    <Card role="alert" style={styles.card}>
      <Row gap="sm">
        <Icon name="warning" color="overText" />
        <Column grow>
          <Text bold color="overText">
            {t.goal.tooFast}
          </Text>
        </Column>
      </Row>
      <Text variant="label">{t.goal.tooFastBody(formatNumber(goal.dailyTargetKcal))}</Text>
      {safeDate !== null && (
        <Button
          emphasis="raised"
          label={t.goal.useDate(t.dates.dayWithYear(safeDate))}
          onPress={() => form.change({ targetDate: safeDate })}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.sm, backgroundColor: colors.overSoft },
}));
