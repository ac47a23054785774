import { useEffect, useRef, useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import type { Draft } from '../../core/db/draft';
import { entryOf, type FoodEntry, type Helping } from '../../core/entries/food-entry';
import type { Choice } from '../../core/offers/offer';
import { BY_THE_CLOCK } from '../../core/periods/aim';
import { findPeriod } from '../../core/periods/period';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useLeaveForDay } from '../../parts/days/use-leave-for-day';
import { LeftRow } from '../../parts/nutrition/what-is-left';
import { useAiming } from '../../queries/food/aims';
import { useSetup } from '../../queries/setup';
import type { SearchFieldHandle } from '../../ui/controls/search-field';
import { useOnceAtATime } from '../../ui/controls/use-once-at-a-time';
import { useUnfinishedWork } from '../../ui/forms/unfinished-work';
import { TypingScreen } from '../../ui/layout/screen';
import { useToast } from '../../ui/overlays/toast';
import { AddFoodHeader } from './add-food-header';
import { AdditionsTray } from './additions-tray';
import { AimOffers } from './aim-offers';
import { FoodBrowser } from './browser/food-browser';
import { LogFoodSheet } from './log-food-sheet';
import { LogMealSheet } from './log-meal-sheet';
import type { MealLogging } from './meal/meal-card';
import { UnknownBarcode } from './unknown-barcode';
import { AdditionsContext, additionsOn, foodsKey, useAdditions } from './use-additions';
import { useClearSearch } from './use-clear-search';

export function AddFoodScreen({ route: { params }, navigation }: ScreenProps<'AddFood'>) {
  const { aim = BY_THE_CLOCK, openOffer, barcode } = params;
  const t = useMessages();
  const toast = useToast();
  const leaveFor = useLeaveForDay();
  const { periods } = useSetup();
  const aiming = useAiming(aim, (next) => navigation.setParams({ aim: next }));
  const { mealtime } = aiming;
  const { date, periodId } = mealtime;
  const { additions, add, undoLast } = useAdditions();
  const latest = additions.at(-1);
  const once = useOnceAtATime();
  const search = useRef<SearchFieldHandle>(null);
  const clearSearch = useClearSearch(search);
  const [tapped, setTapped] = useState<Choice>();
  useUnfinishedWork((openOffer ?? barcode) !== undefined);

  const opened = openOffer ?? tapped;
  const forgetScan = () => navigation.setParams({ barcode: undefined });

  useEffect(() => {
    if (barcode) search.current?.clear();
  }, [barcode]);

  function closeSheet() {
    setTapped(undefined);
    if (openOffer) navigation.setParams({ openOffer: undefined });
  }

  function attach(code: string) {
    setTapped(undefined);
    navigation.setParams({ openOffer: undefined, barcode: code });
  }

  function leaveWith(
    name: string,
    entries: readonly Draft<FoodEntry>[],
    undo?: () => Promise<void>,
  ) {
    const names = entries.map((entry) => periodName(findPeriod(periods, entry.periodId), t));
    leaveFor(entries[0]?.date ?? date, t.food.logged(name, [...new Set(names)].join(' / ')), undo);
  }

  async function save(name: string, entries: readonly Draft<FoodEntry>[], wantsMore: boolean) {
    const query = search.current?.query;
    await add(name, entries, barcode);

    if (wantsMore) {
      if (barcode) forgetScan();
      if (query) clearSearch(query);
    } else {
      leaveWith(name, entries);
    }
  }

  function log(name: string, helpings: readonly Helping[], wantsMore: boolean) {
    const entries = helpings.map((helping) => entryOf(helping, mealtime));
    return once(foodsKey(helpings), () => save(name, entries, wantsMore)).catch(toast.failed);
  }

  async function saveMeal(entries: readonly Draft<FoodEntry>[], isWhole: boolean) {
    const name = t.food.items(entries.length);
    const undo = await add(name, entries);
    if (isWhole) leaveWith(name, entries, undo);
  }

  const logMeal: MealLogging['onLog'] = (entries, isWhole) =>
    once(foodsKey(entries), () => saveMeal(entries, isWhole)).catch(toast.failed);

  return (
    <TypingScreen
      header={
        <AddFoodHeader
          aiming={aiming}
          onScan={() => navigation.navigate('Scan', { returnTo: params })}
        />
      }
      footer={
        latest && (
          <AdditionsTray
            additions={additionsOn(latest.date, additions)}
            otherDay={latest.date === date ? undefined : latest.date}
            onUndo={undoLast}
            onDone={() => leaveFor(latest.date)}
          />
        )
      }
    >
      <AimOffers aiming={aiming} />
      {barcode && (
        <UnknownBarcode
          barcode={barcode}
          onFound={(found) => navigation.setParams({ openOffer: found, barcode: undefined })}
          onCreate={() => navigation.navigate('CustomFood', { name: '', returnTo: params })}
          onCancel={forgetScan}
        />
      )}
      <AdditionsContext value={{ all: additions, onTheDay: additionsOn(date, additions) }}>
        <FoodBrowser
          searchRef={search}
          dayPeriod={{ date, periodId }}
          isFoodsOnly={barcode !== undefined}
          opening={<LeftRow date={date} aim={aim} />}
          onOpen={setTapped}
          onAdd={log}
          mealLogging={{ mealtime, onLog: logMeal }}
          onAttach={attach}
          onCreate={(name) => navigation.navigate('CustomFood', { name, returnTo: params })}
        />
      </AdditionsContext>

      {opened?.kind === 'food' && (
        <LogFoodSheet
          // The form starts again once the figures have been corrected.
          key={JSON.stringify(opened.food.portions)}
          offer={opened}
          aiming={aiming}
          onWrongBarcode={attach}
          onCorrect={(offer) => navigation.navigate('CorrectFood', { offer, returnTo: params })}
          onSave={(entry, wantsMore) => save(entry.name, [entry], wantsMore)}
          onClose={closeSheet}
        />
      )}
      {opened?.kind === 'meal' && (
        <LogMealSheet offer={opened} mealtime={mealtime} onAdd={log} onClose={closeSheet} />
      )}
    </TypingScreen>
  );
}
