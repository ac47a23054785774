import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalendarScreen } from '../../features/calendar/calendar-screen';
import { LogScreen } from '../../features/day/log-screen';
import { GraphsScreen } from '../../features/graphs/graphs-screen';
import { SearchScreen } from '../../features/past-search/search-screen';
import { SettingsScreen } from '../../features/settings/settings-screen';
import { useMessages } from '../../i18n/language-context';
import { usePrepareChart } from '../../queries/device/chart';
import { Icon, type IconName } from '../../ui/icons/icon';
import { ScreenBoundary } from '../../ui/status/screen-boundary';
import { makeStyles, useTheme } from '../../ui/theme/theme-context';
import { CENTERED, fontFamily, radius, typeScale } from '../../ui/theme/tokens';
import type { ScreenProps, TabParams } from '../routes';
import { useTappedAlerts } from './use-tapped-alerts';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;

const TABS = {
  Calendar: { title: 'calendar', icon: 'calendar' },
  Log: { title: 'log', icon: 'food' },
  Graphs: { title: 'graphs', icon: 'graphs' },
  Search: { title: 'search', icon: 'search' },
  Settings: { title: 'settings', icon: 'settings' },
} as const;

function TabIcon({ icon, focused }: { icon: IconName; focused: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.pill, focused && styles.focusedPill]}>
      <Icon name={icon} size={22} color={focused ? 'accentText' : 'muted'} />
    </View>
  );
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  const t = useMessages();
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useTappedAlerts(navigation);
  usePrepareChart();

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={({ route }) => ({
        title: t.common.tabs[TABS[route.name].title],
        tabBarIcon: ({ focused }) => <TabIcon icon={TABS[route.name].icon} focused={focused} />,
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.muted,
        tabBarIconStyle: styles.iconSlot,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      })}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Graphs" getComponent={() => GraphsScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 0, elevation: 0 },
  // It reaches into the tab's own padding, without which カレンダー is cut at 320 pt.
  label: { ...typeScale.micro, fontFamily: fontFamily.bold, fontWeight: 'normal', minWidth: 62 },
  iconSlot: { width: 58, height: 33 },
  pill: { ...CENTERED, width: 58, height: 30, borderRadius: radius.pill },
  focusedPill: { backgroundColor: colors.accentSoft },
}));
