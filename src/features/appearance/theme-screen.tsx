import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  FREE_THEMES,
  isThemeLocked,
  pickTheme,
  PREMIUM_THEMES,
  type ThemeName,
} from '../../domain/appearance';
import type { Settings } from '../../domain/settings';
import { useMessages } from '../../i18n/language-context';
import { useSaveSettings, useSetup } from '../../state/setup';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CharacterPicker } from '../../ui/character/character-picker';
import { Header } from '../../ui/header';
import { Screen, ScrollBody } from '../../ui/screen';
import { SectionTitle } from '../../ui/section-title';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useToast } from '../../ui/toast';
import { FollowSystemRow } from './follow-system-row';
import { ThemeGrid } from './theme-grid';
import { Themed } from './themed';
import { useSystemBrightness, useWornTheme } from './use-worn-theme';

export function ThemeScreen() {
  const { appearance: t, premium } = useMessages();
  const toast = useToast();
  const navigation = useNavigation();
  const { settings, isPremium } = useSetup();
  const saveSettings = useSaveSettings();
  const system = useSystemBrightness();
  const worn = useWornTheme();

  // A locked theme is tried on by this screen alone, and is never saved.
  const [tried, setTried] = useState<ThemeName | null>(null);
  const shown = tried ?? worn;

  const wear = (theme: Settings['theme']) =>
    saveSettings({ theme }).then(() => setTried(null), toast.failed);

  const pick = (name: ThemeName) =>
    isThemeLocked(name, isPremium) ? setTried(name) : wear(pickTheme(settings.theme, name, system));

  function seePremium() {
    setTried(null);
    navigation.navigate('Premium');
  }

  const footer = tried ? (
    <>
      <Text role="status" variant="label" centered>
        {t.trying(t.themes[tried])}
      </Text>
      <Button label={premium.seeMore} onPress={seePremium} />
    </>
  ) : undefined;

  return (
    <Themed name={shown}>
      <Screen header={<Header title={t.title} />} footer={footer}>
        <ScrollBody>
          <SectionTitle>{t.character}</SectionTitle>
          <Card style={styles.choices}>
            <CharacterPicker
              value={settings.character}
              onChange={(character) => saveSettings({ character }).catch(toast.failed)}
            />
            <Text variant="caption" color="muted" centered>
              {t.characters[settings.character].about}
            </Text>
          </Card>

          <SectionTitle>{t.freeThemes}</SectionTitle>
          <Card style={styles.choices}>
            <ThemeGrid label={t.freeThemes} names={FREE_THEMES} value={shown} onChange={pick} />
          </Card>
          <Card flush>
            <FollowSystemRow
              onChange={(isOn) => wear({ ...settings.theme, worn: isOn ? 'system' : system })}
            />
          </Card>

          <SectionTitle>{t.premiumThemes}</SectionTitle>
          <Card style={styles.choices}>
            {!isPremium && (
              <Text variant="caption" color="muted" centered>
                {t.tryHint}
              </Text>
            )}
            <ThemeGrid
              label={t.premiumThemes}
              names={PREMIUM_THEMES}
              value={shown}
              onChange={pick}
            />
          </Card>
        </ScrollBody>
      </Screen>
    </Themed>
  );
}

const styles = StyleSheet.create({ choices: { padding: space.sm, gap: space.sm } });
