import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BodyEntry, Slot } from '../core/body/body';
import type { Draft } from '../core/db/draft';
import type { FoodEntry, Helping } from '../core/entries/food-entry';
import type { CustomActivity } from '../core/exercise/activity';
import type { ExerciseEntry } from '../core/exercise/exercise';
import type { ColorGroup } from '../core/groups/color-group';
import type { Measure, MeasureEntry, MeasureId } from '../core/measures/measure';
import type { Photo } from '../core/memos/photo';
import type { NutrientKey } from '../core/nutrients/nutrients';
import type { FoodOffer } from '../core/offers/offer';
import type { CustomFood } from '../core/own-foods/custom-food';
import type { FoodSet } from '../core/own-foods/food-set';
import type { Aim } from '../core/periods/aim';
import type { Period } from '../core/periods/period';
import type { DateKey } from '../core/time/dates';
import type { LogParams } from '../parts/days/log-date';

export interface AddFoodParams {
  /** Left out, the clock decides the day and the period. */
  aim?: Aim;
  /** A food that was just made, corrected or scanned, to be logged straight away. */
  openOffer?: FoodOffer;
  /** A code that has no food, or the wrong one. The next food logged is given it. */
  barcode?: string;
}

interface Tabs {
  Calendar: undefined;
  Log: LogParams | undefined;
  Graphs: undefined;
  Search: undefined;
  Settings: undefined;
}

/**
 * Features reach one another only through these routes. An editor is handed its record, which is
 * just the form's starting point, so it opens without waiting for a read. Without one it adds.
 */
interface Routes {
  Onboarding: undefined;
  RestoreBackup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Day: { date: DateKey; isMemoFirst?: boolean };
  /** The seven days up to that date, or up to yesterday. */
  WeeklyReview: { date: DateKey };
  AddFood: AddFoodParams;
  EditFood: { entry: FoodEntry };
  Scan: { returnTo: AddFoodParams };
  /** The next two set `picked` and `servings`, which the editor takes once it is back in front. */
  FoodSet: { set: Draft<FoodSet>; picked?: readonly Helping[]; servings?: number };
  PickFood: { kind: 'dish' | 'meal'; editorKey: string };
  PasteRecipe: { editorKey: string };
  /** The `name` is what was typed, and may have figures after it. */
  CustomFood: { food: CustomFood } | { name: string; returnTo?: AddFoodParams };
  CorrectFood: { offer: FoodOffer; returnTo: AddFoodParams };
  Balance: { date: DateKey };
  Nutrient: { nutrient: NutrientKey; date: DateKey };
  NutrientTargets: undefined;
  NutrientTarget: { nutrient: NutrientKey };
  Suggestions: Pick<AddFoodParams, 'aim'>;
  /** Without a `date`, a logging screen follows the clock. */
  AddExercise: { date?: DateKey };
  EditExercise: { entry: ExerciseEntry };
  /** `entry` is the weigh-in that was tapped. */
  BodyEntry: { date?: DateKey; entry?: BodyEntry };
  Measures: undefined;
  Measure: { measure?: Measure };
  MeasureGraph: { id: MeasureId };
  /** `typed` is a figure that the user has already given elsewhere. */
  MeasureEntry: {
    measure: Measure;
    date?: DateKey;
    slot?: Slot;
    entry?: MeasureEntry;
    typed?: string;
  };
  Memo: { date?: DateKey };
  Photos: { date: DateKey; photos: readonly Photo[]; index: number };
  /** `isNewGoal` leaves the old goal's weight and date behind. */
  Profile: { isNewGoal: boolean } | undefined;
  KcalTarget: undefined;
  Periods: undefined;
  Period: { period?: Period };
  ColorGroups: undefined;
  ColorGroup: { group?: ColorGroup };
  Activities: undefined;
  Activity: { activity?: CustomActivity; name?: string };
  Alerts: undefined;
  Data: undefined;
  Export: undefined;
  Report: undefined;
  Import: undefined;
  Theme: undefined;
  LockDesign: undefined;
  Passcode: undefined;
  EnterPasscode: { purpose: 'set' | 'remove' | 'allowBiometrics' };
  Sources: undefined;
  Premium: undefined;
  RestorePurchase: undefined;
}

export type RootStackParams = Pick<Routes, keyof Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RootStackParams, Name>;

export type TabParams = Pick<Tabs, keyof Tabs>;

export type TabProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This is how React Navigation learns the routes, which types every `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
