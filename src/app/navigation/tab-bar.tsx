import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { CENTERED, radius } from '../../ui/theme/tokens';
import type { TabParams } from '../routes';

const TABS = {
  Calendar: { title: 'calendar', icon: 'calendar' },
  Log: { title: 'log', icon: 'food' },
  Graphs: { title: 'graphs', icon: 'graphs' },
  Search: { title: 'search', icon: 'search' },
  Settings: { title: 'settings', icon: 'settings' },
} as const;

/** iOS has none, so there a tab's label says that it is one. */
const HAS_TAB_ROLE = Platform.OS !== 'ios';

interface TabProps {
  name: keyof TabParams;
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, index, isSelected, onPress }: TabProps) {
  const t = useMessages();
  const styles = useStyles();
  const title = t.common.tabs[TABS[name].title];
  const color = isSelected ? 'accentText' : 'muted';

  return (
    <Touchable
      role={HAS_TAB_ROLE ? 'tab' : 'button'}
      label={HAS_TAB_ROLE ? title : t.common.spokenTab(title, index + 1, Object.keys(TABS).length)}
      aria-selected={isSelected}
      // The bar has no room for large text. On iOS a long press shows the title large instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={TABS[name].icon} size={22} color={color} />
      </View>
      <Text variant="micro" color={color} bold allowFontScaling={false}>
        {title}
      </Text>
    </Touchable>
  );
}

/** React Navigation's own has three times the views, and animates for a quarter second at launch. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function open({ key, name, params }: (typeof state.routes)[number]) {
    const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabParams}
          index={index}
          isSelected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  tab: { ...CENTERED, flex: 1, height: 60, gap: 1.5 },
  pill: { ...CENTERED, width: 58, height: 30, borderRadius: radius.pill },
  selectedPill: { backgroundColor: colors.accentSoft },
}));
