import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AlertsScreen } from '../../features/alerts/alerts-screen';
import { ThemeScreen } from '../../features/appearance/theme-screen';
import { DataScreen } from '../../features/backup/data-screen';
import { RestoreScreen } from '../../features/backup/restore-screen';
import { ScanScreen } from '../../features/barcode/scan-screen';
import { BodyEntryScreen } from '../../features/body/body-entry-screen';
import { DayScreen } from '../../features/day/day-screen';
import { ActivitiesScreen } from '../../features/exercise/activities-screen';
import { ActivityScreen } from '../../features/exercise/activity-screen';
import { AddExerciseScreen } from '../../features/exercise/add-exercise-screen';
import { EditExerciseScreen } from '../../features/exercise/edit-exercise-screen';
import { ExportScreen } from '../../features/export/export-screen';
import { AddFoodScreen } from '../../features/food/add-food-screen';
import { EditFoodScreen } from '../../features/food/edit-food-screen';
import { PickFoodScreen } from '../../features/food/pick-food-screen';
import { ColorGroupScreen } from '../../features/groups/color-group-screen';
import { ColorGroupsScreen } from '../../features/groups/color-groups-screen';
import { ImportScreen } from '../../features/import/import-screen';
import { EnterPasscodeScreen } from '../../features/lock/enter-passcode-screen';
import { LockDesignScreen } from '../../features/lock/lock-design-screen';
import { PasscodeScreen } from '../../features/lock/passcode-screen';
import { MeasureEntryScreen } from '../../features/measures/measure-entry-screen';
import { MeasureGraphScreen } from '../../features/measures/measure-graph-screen';
import { MeasureScreen } from '../../features/measures/measure-screen';
import { MeasuresScreen } from '../../features/measures/measures-screen';
import { MemoScreen } from '../../features/memo/memo-screen';
import { PhotosScreen } from '../../features/memo/photos-screen';
import { useRecoverPhoto } from '../../features/memo/use-recover-photo';
import { BalanceScreen } from '../../features/nutrition/balance-screen';
import { NutrientScreen } from '../../features/nutrition/nutrient-screen';
import { SuggestionsScreen } from '../../features/nutrition/suggestions/suggestions-screen';
import { NutrientTargetScreen } from '../../features/nutrition/targets/target-screen';
import { NutrientTargetsScreen } from '../../features/nutrition/targets/targets-screen';
import { CorrectFoodScreen } from '../../features/own-foods/correct-food-screen';
import { CustomFoodScreen } from '../../features/own-foods/custom-food-screen';
import { FoodSetScreen } from '../../features/own-foods/food-set-screen';
import { PasteRecipeScreen } from '../../features/own-foods/paste-recipe-screen';
import { PeriodScreen } from '../../features/periods/period-screen';
import { PeriodsScreen } from '../../features/periods/periods-screen';
import { PremiumScreen } from '../../features/premium/premium-screen';
import { RestorePurchaseScreen } from '../../features/premium/restore-purchase-screen';
import { KcalTargetScreen } from '../../features/profile/kcal-target-screen';
import { OnboardingScreen } from '../../features/profile/onboarding-screen';
import { ProfileScreen } from '../../features/profile/profile-screen';
import { ReportScreen } from '../../features/report/report-screen';
import { WeeklyReviewScreen } from '../../features/review/weekly-review-screen';
import { SourcesScreen } from '../../features/settings/sources-screen';
import { OverlayHost } from '../../ui/overlays/overlay-host';
import { ScreenBoundary } from '../../ui/status/screen-boundary';
import { useTheme } from '../../ui/theme/theme-context';
import type { RootStackParams } from '../routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** With Metro's inline requires, `getComponent` keeps a screen's modules from running at launch. */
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
            <Stack.Screen name="AddFood" getComponent={() => AddFoodScreen} />
            <Stack.Screen name="EditFood" getComponent={() => EditFoodScreen} />
            <Stack.Screen name="CustomFood" getComponent={() => CustomFoodScreen} />
            <Stack.Screen name="CorrectFood" getComponent={() => CorrectFoodScreen} />
            <Stack.Screen name="PasteRecipe" getComponent={() => PasteRecipeScreen} />
            <Stack.Screen name="FoodSet" getComponent={() => FoodSetScreen} />
            <Stack.Screen name="PickFood" getComponent={() => PickFoodScreen} />
            <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
            <Stack.Screen name="Balance" getComponent={() => BalanceScreen} />
            <Stack.Screen name="Nutrient" getComponent={() => NutrientScreen} />
            <Stack.Screen name="NutrientTargets" getComponent={() => NutrientTargetsScreen} />
            <Stack.Screen name="NutrientTarget" getComponent={() => NutrientTargetScreen} />
            <Stack.Screen name="Suggestions" getComponent={() => SuggestionsScreen} />
            <Stack.Screen name="AddExercise" getComponent={() => AddExerciseScreen} />
            <Stack.Screen name="EditExercise" getComponent={() => EditExerciseScreen} />
            <Stack.Screen name="BodyEntry" getComponent={() => BodyEntryScreen} />
            <Stack.Screen name="Measures" getComponent={() => MeasuresScreen} />
            <Stack.Screen name="Measure" getComponent={() => MeasureScreen} />
            <Stack.Screen name="MeasureGraph" getComponent={() => MeasureGraphScreen} />
            <Stack.Screen name="MeasureEntry" getComponent={() => MeasureEntryScreen} />
            <Stack.Screen name="Memo" getComponent={() => MemoScreen} />
            <Stack.Screen
              name="Photos"
              getComponent={() => PhotosScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="WeeklyReview" getComponent={() => WeeklyReviewScreen} />
            <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
            <Stack.Screen name="KcalTarget" getComponent={() => KcalTargetScreen} />
            <Stack.Screen name="Periods" getComponent={() => PeriodsScreen} />
            <Stack.Screen name="Period" getComponent={() => PeriodScreen} />
            <Stack.Screen name="ColorGroups" getComponent={() => ColorGroupsScreen} />
            <Stack.Screen name="ColorGroup" getComponent={() => ColorGroupScreen} />
            <Stack.Screen name="Activities" getComponent={() => ActivitiesScreen} />
            <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
            <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
            <Stack.Screen name="Data" getComponent={() => DataScreen} />
            <Stack.Screen name="Report" getComponent={() => ReportScreen} />
            <Stack.Screen name="Export" getComponent={() => ExportScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
            <Stack.Screen name="Theme" getComponent={() => ThemeScreen} />
            <Stack.Screen name="LockDesign" getComponent={() => LockDesignScreen} />
            <Stack.Screen name="Passcode" getComponent={() => PasscodeScreen} />
            <Stack.Screen name="EnterPasscode" getComponent={() => EnterPasscodeScreen} />
            <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
            <Stack.Screen name="Premium" getComponent={() => PremiumScreen} />
            <Stack.Screen name="RestorePurchase" getComponent={() => RestorePurchaseScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
            <Stack.Screen name="RestoreBackup" getComponent={() => RestoreScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
