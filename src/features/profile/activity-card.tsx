import { ACTIVITY_LEVELS } from '../../core/goals/profile';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/layout';
import { Subtext, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';
import type { ProfileForm } from './use-profile-form';

export function ActivityCard({ form }: { form: ProfileForm }) {
  const t = useMessages();
  const styles = useStyles();
  const { value, onChange } = form.field('activity');

  return (
    <Card role="radiogroup" aria-label={t.profile.steps.activity.title} style={styles.card}>
      {ACTIVITY_LEVELS.map((level) => {
        const { name, detail } = t.profile.activities[level];
        const isChosen = level === value;

        return (
          <Touchable
            key={level}
            role="radio"
            label={joinSpoken(name, detail)}
            checked={isChosen}
            onPress={() => onChange(level)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Column grow>
              <Text bold color={isChosen ? 'accentText' : 'text'}>
                {name}
              </Text>
              <Subtext>{detail}</Subtext>
            </Column>
            <Column style={styles.mark}>
              {isChosen && <Icon name="check" color="accentText" />}
            </Column>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 6, gap: 0 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 10,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.accentSoft },
  mark: { width: 20 },
}));
