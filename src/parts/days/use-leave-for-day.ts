import { StackActions, useNavigation } from '@react-navigation/native';
import type { DateKey } from '../../core/time/dates';
import { useToday } from '../../queries/device/clock';
import { useToast } from '../../ui/overlays/toast';
import { logDateOf } from './log-date';

/**
 * Closes a logging screen and shows the day that was logged on, with a toast if there is a text.
 * @param staysOnCalendar For a record that the calendar shows well enough itself.
 */
export function useLeaveForDay({ staysOnCalendar = false } = {}) {
  const navigation = useNavigation();
  const today = useToday();
  const toast = useToast();

  function wayTo(date: DateKey) {
    const below = navigation.getState()?.routes.at(-2);
    if (below?.name === 'Day') return StackActions.popTo('Day', { date }, { merge: true });
    // An alert opens Add Food over any screen, and that one may hold unsaved work.
    if (below?.name !== 'Tabs') return StackActions.replace('Day', { date });

    const tab = below.state?.routes[below.state.index ?? 0];
    const isEnough = tab?.name === 'Log' ? logDateOf(tab.params, today) === date : staysOnCalendar;
    if (isEnough) return StackActions.pop();

    const params = { turned: { on: today, to: date } };
    return StackActions.popTo('Tabs', { screen: 'Log', params });
  }

  return (date: DateKey, text?: string, undo?: () => Promise<void>) => {
    // The user may have gone back while the write was under way.
    if (navigation.isFocused()) navigation.dispatch(wayTo(date));
    if (text !== undefined) toast.saved(text, undo);
  };
}
