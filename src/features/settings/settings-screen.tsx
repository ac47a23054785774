import { StyleSheet } from 'react-native';
import type { Period } from '../../core/periods/period';
import { LANGUAGE_CHOICES } from '../../core/text/language';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useBackupStatus } from '../../queries/data/backups';
import { useLock } from '../../queries/lock';
import { useSaveSettings, useSetup } from '../../queries/setup';
import { LinkRow } from '../../ui/controls/link-row';
import { ChoiceField } from '../../ui/forms/choice-field';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/layout';
import { ScrollScreen } from '../../ui/layout/screen';
import { SectionTitle } from '../../ui/lists/section-title';
import { useToast } from '../../ui/overlays/toast';
import { space } from '../../ui/theme/tokens';
import { DayEndRow } from './day-end-row';
import { ProfileCard } from './profile-card';
import { UnitsRow } from './units-row';

function LoggingCard() {
  const t = useMessages();
  const { periods, groups } = useSetup();

  const names = (some: readonly Period[]) => joinDetails(...some.map((one) => periodName(one, t)));
  const alerted = names(periods.filter(({ alertMin }) => alertMin !== null)) || t.settings.off;
  const groupNames = joinDetails(...groups.map(({ name }) => name));

  return (
    <Card flush>
      <LinkRow icon="goal" title={t.nutrientTargets.title} to="NutrientTargets" />
      <LinkRow icon="clock" title={t.periods.title} detail={names(periods)} to="Periods" />
      <DayEndRow />
      <LinkRow icon="alert" title={t.alerts.title} detail={alerted} to="Alerts" />
      <LinkRow icon="groups" title={t.colorGroups.title} detail={groupNames} to="ColorGroups" />
      <LinkRow icon="exercise" title={t.exercise.list} to="Activities" />
      <LinkRow icon="measure" title={t.measures.title} detail={t.measures.summary} to="Measures" />
    </Card>
  );
}

function LanguageField() {
  const t = useMessages();
  const toast = useToast();
  const { settings } = useSetup();
  const saveSettings = useSaveSettings();

  return (
    <Column style={styles.language}>
      <ChoiceField
        label={t.settings.language}
        options={LANGUAGE_CHOICES.map((value) => ({ value, label: t.settings.languages[value] }))}
        value={settings.language}
        onChange={(language) => saveSettings({ language }).catch(toast.failed)}
      />
    </Column>
  );
}

export function SettingsScreen() {
  const t = useMessages();
  const { sections, on, off } = t.settings;
  const { isPremium } = useSetup();
  const { passcode } = useLock();
  const backup = useBackupStatus();

  return (
    <ScrollScreen isRoot title={t.common.tabs.settings}>
      <ProfileCard />

      <SectionTitle>{sections.logging}</SectionTitle>
      <LoggingCard />

      <AfterFirstFrame>
        <SectionTitle>{sections.look}</SectionTitle>
        <Card flush>
          <LinkRow icon="theme" title={t.appearance.title} to="Theme" />
          <UnitsRow />
          <LanguageField />
        </Card>

        <SectionTitle>{sections.data}</SectionTitle>
        <Card flush>
          <LinkRow icon="lock" title={t.lock.title} detail={passcode ? on : off} to="Passcode" />
          <LinkRow
            icon="backup"
            title={t.backup.title}
            detail={joinDetails(backup.summary, backup.isDue && t.backup.due)}
            to="Data"
          />
          <LinkRow icon="report" title={t.report.title} detail={t.report.hint} to="Report" />
        </Card>

        <SectionTitle>{sections.about}</SectionTitle>
        <Card flush>
          <LinkRow
            icon="premium"
            title={t.premium.title}
            detail={isPremium ? t.settings.purchased : t.settings.extras}
            to="Premium"
          />
          <LinkRow icon="sources" title={t.settings.sources} to="Sources" />
        </Card>
      </AfterFirstFrame>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  language: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
