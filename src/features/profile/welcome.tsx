import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '../../core/text/language';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { useSaveSettings } from '../../queries/setup';
import { Character } from '../../ui/characters/character';
import { Button } from '../../ui/controls/button';
import { ChipGroup } from '../../ui/controls/chip-group';
import { useIsTextLarge } from '../../ui/layout/large-text';
import { Column } from '../../ui/layout/layout';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { useToast } from '../../ui/overlays/toast';
import { Caption, Heading, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

export function Welcome({ onStart }: { onStart: () => void }) {
  const t = useMessages();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const toast = useToast();
  const language = useLanguage();
  const saveSettings = useSaveSettings();

  const footer = (
    <>
      <Caption centered>{t.profile.privacy}</Caption>
      <Button label={t.profile.start} onPress={onStart} />
      <Button
        label={t.backup.restoreFromFile}
        emphasis="plain"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollBody>
        <Column gap="lg" align="center" justify="center" style={styles.stage}>
          <Text bold color="accentText" centered>
            {t.common.appName}
          </Text>
          <Column style={styles.halo}>
            <Character mood="greeting" size={isTextLarge ? 80 : 160} />
          </Column>
          <Column gap="sm">
            <Heading variant="title" centered>
              {t.profile.greeting}
            </Heading>
            <Text color="muted" centered>
              {t.profile.pitch}
            </Text>
          </Column>
          <ChipGroup
            label={t.settings.language}
            options={LANGUAGES.map((value) => ({ value, label: t.settings.languages[value] }))}
            value={language}
            onChange={(chosen) => saveSettings({ language: chosen }).catch(toast.failed)}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flexGrow: 1, paddingTop: space.lg },
  halo: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
}));
