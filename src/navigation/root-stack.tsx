import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ThemeScreen } from '../features/appearance/theme-screen';
import { ScanScreen } from '../features/barcode/scan-screen';
import { BodyEntryScreen } from '../features/body/body-entry-screen';
import { DataScreen } from '../features/data/data-screen';
import { RestoreScreen } from '../features/data/restore-screen';
import { DayScreen } from '../features/day/day-screen';
import { ActivitiesScreen } from '../features/exercise/activities-screen';
import { ActivityScreen } from '../features/exercise/activity-screen';
import { AddExerciseScreen } from '../features/exercise/add-exercise-screen';
import { EditExerciseScreen } from '../features/exercise/edit-exercise-screen';
import { AddFoodScreen } from '../features/food/add-food-screen';
import { EditFoodScreen } from '../features/food/edit-food-screen';
import { PickFoodScreen } from '../features/food/pick-food-screen';
import { EnterPasscodeScreen } from '../features/lock/enter-passcode-screen';
import { LockDesignScreen } from '../features/lock/lock-design-screen';
import { PasscodeScreen } from '../features/lock/passcode-screen';
import { MemoScreen } from '../features/memo/memo-screen';
import { PhotosScreen } from '../features/memo/photos-screen';
import { useRecoverPhoto } from '../features/memo/use-recover-photo';
import { CustomFoodScreen } from '../features/own-foods/custom-food-screen';
import { FoodSetScreen } from '../features/own-foods/food-set-screen';
import { PremiumScreen } from '../features/premium/premium-screen';
import { RestorePurchaseScreen } from '../features/premium/restore-purchase-screen';
import { OnboardingScreen } from '../features/profile/onboarding-screen';
import { ProfileScreen } from '../features/profile/profile-screen';
import { SourcesScreen } from '../features/settings/sources-screen';
import { AlertsScreen } from '../features/sorting/alerts-screen';
import { ColorGroupScreen } from '../features/sorting/color-group-screen';
import { ColorGroupsScreen } from '../features/sorting/color-groups-screen';
import { PeriodScreen } from '../features/sorting/period-screen';
import { PeriodsScreen } from '../features/sorting/periods-screen';
import { ExportScreen } from '../features/transfer/export-screen';
import { ImportScreen } from '../features/transfer/import-screen';
import type { RootStackParams } from '../routes';
import { OverlayHost } from '../ui/overlay/overlay-host';
import { ScreenBoundary } from '../ui/screen-boundary';
import { useTheme } from '../ui/theme/theme-context';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack({ isOnboarded }: { isOnboarded: boolean }) {
  const { isDark, colors } = useTheme();
  useRecoverPhoto();

  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // Going back starts at the screen's edge, which leaves other swipes to turn the day.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => (
          <ScreenBoundary>
            <OverlayHost>{children}</OverlayHost>
          </ScreenBoundary>
        )}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="AddFood" component={AddFoodScreen} />
            <Stack.Screen name="EditFood" component={EditFoodScreen} />
            <Stack.Screen name="CustomFood" component={CustomFoodScreen} />
            <Stack.Screen name="FoodSet" component={FoodSetScreen} />
            <Stack.Screen name="PickFood" component={PickFoodScreen} />
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="AddExercise" component={AddExerciseScreen} />
            <Stack.Screen name="EditExercise" component={EditExerciseScreen} />
            <Stack.Screen name="BodyEntry" component={BodyEntryScreen} />
            <Stack.Screen name="Memo" component={MemoScreen} />
            <Stack.Screen name="Photos" component={PhotosScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Periods" component={PeriodsScreen} />
            <Stack.Screen name="Period" component={PeriodScreen} />
            <Stack.Screen name="ColorGroups" component={ColorGroupsScreen} />
            <Stack.Screen name="ColorGroup" component={ColorGroupScreen} />
            <Stack.Screen name="Activities" component={ActivitiesScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Data" component={DataScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Theme" component={ThemeScreen} />
            <Stack.Screen name="LockDesign" component={LockDesignScreen} />
            <Stack.Screen name="Passcode" component={PasscodeScreen} />
            <Stack.Screen name="EnterPasscode" component={EnterPasscodeScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Screen name="Premium" component={PremiumScreen} />
            <Stack.Screen name="RestorePurchase" component={RestorePurchaseScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="RestoreBackup" component={RestoreScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
