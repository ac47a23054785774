import { allowedTheme, type Brightness } from '../../core/appearance/appearance';
import { useMessages } from '../../i18n/language-context';
import { useSetup } from '../../queries/setup';
import { SwitchRow } from '../../ui/controls/switch-row';

export function FollowSystemRow({ onChange }: { onChange: (isOn: boolean) => unknown }) {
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
