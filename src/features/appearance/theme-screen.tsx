import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollBody } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { ChoicesCard } from './choices-card';
import { FollowSystemRow } from './follow-system-row';
import { ThemeGrid } from './theme-grid';
import { Themed } from './themed';
import { useSystemBrightness, useWornTheme } from './use-worn-theme';

export function ThemeScreen() {
  const { appearance: t, lock, premium } = useMessages();
  const toast = useToast();
  const navigation = useNavigation();
  const { settings, isPremium } = useSetup();
  const saveSettings = useSaveSettings();
  const system = useSystemBrightness();
  const worn = useWornTheme();

  // A locked theme is tried on by this screen alone, and is never saved.
  const [tried, setTried] = useState<ThemeName | null>(null);
  useEffect(() => navigation.addListener('blur', () => setTried(null)), [navigation]);
  const shown = tried ?? worn;

  const wear = (theme: Settings['theme']) =>
    saveSettings({ theme }).then(() => setTried(null), toast.failed);

  const pick = (name: ThemeName) =>
    isThemeLocked(name, isPremium) ? setTried(name) : wear(pickTheme(settings.theme, name, system));

  const footer = tried ? (
    <>
      <Text role="status" variant="label" centered>
        {t.trying(t.themes[tried])}
      </Text>
      <Button label={premium.seeMore} onPress={() => navigation.navigate('Premium')} />
    </>
  ) : undefined;

  return (
    <Themed name={shown}>
      <Screen header={<Header title={t.title} />} footer={footer}>
        <ScrollBody>
          <ChoicesCard title={t.character} note={t.characters[settings.character].about}>
            <CharacterPicker
              value={settings.character}
              onChange={(character) => saveSettings({ character }).catch(toast.failed)}
            />
          </ChoicesCard>

          <ThemeGrid title={t.freeThemes} names={FREE_THEMES} value={shown} onChange={pick} />
          <Card flush>
            <FollowSystemRow
              onChange={(isOn) => wear({ ...settings.theme, worn: isOn ? 'system' : system })}
            />
            <ListRow title={lock.design} onPress={() => navigation.navigate('LockDesign')} />
          </Card>
          <ThemeGrid
            title={isPremium ? t.premiumThemes : t.themesToTry}
            names={PREMIUM_THEMES}
            value={shown}
            onChange={pick}
          />
        </ScrollBody>
      </Screen>
    </Themed>
  );
}
