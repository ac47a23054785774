import { useNavigation } from '@react-navigation/native';
import { aimAt, BY_THE_CLOCK, mealtimeOf } from '../../core/periods/aim';
import { diaryTimeOf } from '../../core/time/diary-time';
import { usePrepareDay } from '../../queries/days';
import { useServices } from '../../queries/device/services-context';
import { usePrepareOffers } from '../../queries/food/offers';
import { useSetup } from '../../queries/setup';

/** For a button that opens Add Food. Its rows are read while the finger is down. */
export function useAddFoodLink(target = BY_THE_CLOCK) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { periods, settings } = useSetup();
  const prepareOffers = usePrepareOffers();
  const prepareDay = usePrepareDay();

  return {
    onPressIn: () => {
      const now = diaryTimeOf(clock.now(), settings.dayEndMin);
      const { date, periodId } = mealtimeOf(target, now, periods);
      const dayPeriod = { date, periodId };

      void prepareOffers({ shelf: 'all', query: '', dayPeriod, isFoodsOnly: false });
      void prepareDay(date);
    },
    onPress: () =>
      navigation.navigate('AddFood', { aim: aimAt(target, clock.now(), settings.dayEndMin) }),
  };
}
