import { useNavigation } from '@react-navigation/native';
import { goalOn } from '../../domain/goal';
import { LANGUAGE_CHOICES } from '../../domain/language';
import { formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useBackupStatus } from '../../state/backups';
import { useToday } from '../../state/clock';
import { useDieter, useSaveSettings, useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { Header } from '../../ui/header';
import type { IconName } from '../../ui/icon';
import { IconDisc } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollBody } from '../../ui/screen';
import { useToast } from '../../ui/toast';

interface SettingsLinkProps {
  icon: IconName;
  title: string;
  detail?: string;
  to:
    | 'Profile'
    | 'Periods'
    | 'ColorGroups'
    | 'Activities'
    | 'Alerts'
    | 'Theme'
    | 'Passcode'
    | 'Premium'
    | 'Data'
    | 'Sources';
}

function SettingsLink({ icon, to, ...words }: SettingsLinkProps) {
  const navigation = useNavigation();

  return (
    <ListRow
      {...words}
      leading={<IconDisc icon={icon} emphasis="soft" />}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function SettingsScreen() {
  const t = useMessages();
  const toast = useToast();
  const { settings } = useSetup();
  const saveSettings = useSaveSettings();
  const backup = useBackupStatus();
  const goal = goalOn(useToday(), useDieter().goals);

  return (
    <Screen header={<Header isRoot title={t.common.tabs.settings} />}>
      <ScrollBody>
        <Card flush>
          <SettingsLink
            icon="goal"
            title={t.profile.title}
            detail={t.settings.targetSummary(formatNumber(goal.dailyTargetKcal))}
            to="Profile"
          />
        </Card>
        <Card flush>
          <SettingsLink icon="theme" title={t.appearance.title} to="Theme" />
          <SettingsLink icon="lock" title={t.lock.title} to="Passcode" />
          <SettingsLink icon="clock" title={t.periods.title} to="Periods" />
          <SettingsLink icon="alert" title={t.alerts.title} to="Alerts" />
          <SettingsLink icon="groups" title={t.colorGroups.title} to="ColorGroups" />
          <SettingsLink icon="exercise" title={t.exercise.list} to="Activities" />
        </Card>
        <Card>
          <ChoiceField
            label={t.settings.language}
            options={LANGUAGE_CHOICES.map((value) => ({
              value,
              label: t.settings.languages[value],
            }))}
            value={settings.language}
            onChange={(language) => saveSettings({ language }).catch(toast.failed)}
          />
        </Card>
        <Card flush>
          <SettingsLink
            icon="backup"
            title={t.backup.title}
            detail={joinDetails(backup.summary, backup.isDue && t.backup.due)}
            to="Data"
          />
        </Card>
        <Card flush>
          <SettingsLink icon="premium" title={t.premium.title} to="Premium" />
          <SettingsLink icon="sources" title={t.settings.sources} to="Sources" />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
