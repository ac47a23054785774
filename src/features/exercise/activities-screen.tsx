import type { ScreenProps } from '../../app/routes';
import type { Activity } from '../../core/exercise/activity';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useActivities, useSetActivityHidden } from '../../queries/exercise';
import { Button } from '../../ui/controls/button';
import { SwitchRow } from '../../ui/controls/switch-row';
import { Header } from '../../ui/layout/header';
import { TypingScreen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { useToast } from '../../ui/overlays/toast';
import { Loaded } from '../../ui/status/loaded';
import { ActivityBrowser } from './activity-browser';

/** The Exercise List. The Compendium's values may not be changed, so its rows only switch off. */
export function ActivitiesScreen({ navigation }: ScreenProps<'Activities'>) {
  const t = useMessages();
  const toast = useToast();
  const activitiesQuery = useActivities();
  const setHidden = useSetActivityHidden();

  function renderRow({ id, name, met, isHidden, custom }: Activity) {
    const detail = t.exercise.met(formatTenths(met));

    return custom ? (
      <ListRow
        title={name}
        detail={detail}
        onPress={() => navigation.navigate('Activity', { activity: custom })}
      />
    ) : (
      <SwitchRow
        title={name}
        detail={detail}
        isOn={!isHidden}
        onChange={(isOn) => setHidden(id, !isOn).catch(toast.failed)}
      />
    );
  }

  return (
    <TypingScreen
      header={<Header title={t.exercise.list} subtitle={t.exercise.listHint} />}
      footer={
        <Button
          icon="add"
          label={t.exercise.newActivity}
          onPress={() => navigation.navigate('Activity', {})}
        />
      }
    >
      <Loaded query={activitiesQuery}>
        {({ activities }) => <ActivityBrowser activities={activities} renderRow={renderRow} />}
      </Loaded>
    </TypingScreen>
  );
}
