import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../../features/calendar/calendar-screen';
import { LogScreen } from '../../features/day/log-screen';
import { GraphsScreen } from '../../features/graphs/graphs-screen';
import { SearchScreen } from '../../features/past-search/search-screen';
import { SettingsScreen } from '../../features/settings/settings-screen';
import { usePrepareChart } from '../../queries/device/chart';
import { ScreenBoundary } from '../../ui/status/screen-boundary';
import type { ScreenProps, TabParams } from '../routes';
import { TabBar } from './tab-bar';
import { useTappedAlerts } from './use-tapped-alerts';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  useTappedAlerts(navigation);
  usePrepareChart();

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Graphs" getComponent={() => GraphsScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
