import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  allowedTheme,
  FREE_THEMES,
  isThemeLocked,
  pickTheme,
  PREMIUM_THEMES,
  type Brightness,
  type ThemeName,
} from '../../core/appearance/appearance';
import type { Settings } from '../../core/settings/settings';
import { useMessages } from '../../i18n/language-context';
import { useSaveSettings, useSetup } from '../../queries/setup';
import { CharacterPicker } from '../../ui/characters/character-picker';
import { SwitchRow } from '../../ui/controls/switch-row';
import { Card } from '../../ui/layout/card';
import { ScrollScreen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { useToast } from '../../ui/overlays/toast';
import { ChoicesCard } from './choices-card';
import { ThemeGrid } from './theme-grid';
import { Themed } from './themed';
import { TryOnFooter } from './try-on-footer';
import { useSystemBrightness, useWornTheme } from './use-worn-theme';

function FollowSystemRow({ onChange }: { onChange: (isOn: boolean) => unknown }) {
  const t = useMessages().appearance;
  const { settings, isPremium } = useSetup();

  const nameWhen = (brightness: Brightness) =>
    t.themes[allowedTheme(settings.theme, brightness, isPremium)];

  return (
    <SwitchRow
      title={t.followSystem}
      detail={t.pair(nameWhen('light'), nameWhen('dark'))}
      isOn={settings.theme.worn === 'system'}
      onChange={onChange}
    />
  );
}

export function ThemeScreen() {
  const { appearance: t, lock } = useMessages();
  const toast = useToast();
  const navigation = useNavigation();
  const { settings, isPremium } = useSetup();
  const saveSettings = useSaveSettings();
  const system = useSystemBrightness();
  const worn = useWornTheme();

  // A tapped theme shows on this screen at once. A locked one is only previewed, until it is bought.
  const [tried, setTried] = useState<ThemeName | null>(null);
  const shown = tried ?? worn;

  const save = (changes: Partial<Settings>) => saveSettings(changes).catch(toast.failed);
  const wear = (name: ThemeName) => save({ theme: pickTheme(settings.theme, name, system) });

  async function pick(name: ThemeName) {
    setTried(name);
    if (isThemeLocked(name, isPremium)) return;

    await wear(name);
    setTried((latest) => (latest === name ? null : latest));
  }

  const keepTried = useEffectEvent(() => tried && wear(tried));
  useEffect(() => {
    if (isPremium) void keepTried();
  }, [isPremium]);

  function followSystem(isOn: boolean) {
    setTried(null);
    return save({ theme: { ...settings.theme, worn: isOn ? 'system' : system } });
  }

  const footer = isThemeLocked(shown, isPremium) ? <TryOnFooter name={shown} /> : undefined;

  return (
    <Themed name={shown}>
      <ScrollScreen title={t.title} footer={footer}>
        <ChoicesCard title={t.character} note={t.characters[settings.character].about}>
          <CharacterPicker
            value={settings.character}
            onChange={(character) => save({ character })}
          />
        </ChoicesCard>

        <ThemeGrid title={t.freeThemes} names={FREE_THEMES} value={shown} onChange={pick} />
        <Card flush>
          <FollowSystemRow onChange={followSystem} />
          <ListRow title={lock.design} onPress={() => navigation.navigate('LockDesign')} />
        </Card>
        <ThemeGrid
          title={isPremium ? t.premiumThemes : t.themesToTry}
          names={PREMIUM_THEMES}
          value={shown}
          onChange={pick}
        />
      </ScrollScreen>
    </Themed>
  );
}
