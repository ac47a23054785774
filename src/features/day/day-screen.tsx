import type { ScreenProps } from '../../app/routes';
import { BackButton } from '../../ui/layout/header';
import { DayDetail } from './day-detail';

export function DayScreen({ route, navigation }: ScreenProps<'Day'>) {
  return (
    <DayDetail
      {...route.params}
      onShow={(date) => navigation.setParams({ date })}
      leading={<BackButton />}
    />
  );
}
