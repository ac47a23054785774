import { useNavigation } from '@react-navigation/native';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useToast } from '../overlays/toast';

type Undo = () => Promise<void>;

/**
 * The ways in which a finished form closes, each with its toast.
 * @param goOn Leads somewhere other than back.
 */
export function useLeave(goOn?: () => void) {
  const t = useMessages();
  const toast = useToast();
  const navigation = useNavigation();

  function close() {
    // The user may have gone back while the write was under way.
    if (!navigation.isFocused()) return;

    if (goOn) goOn();
    else navigation.goBack();
  }

  function saved(text?: string, undo?: Undo) {
    close();
    toast.saved(text ?? t.common.saved, undo);
  }

  return {
    saved,
    /** An entry whose date was changed is missing from the day behind, so this says where it is. */
    savedOn: (date: DateKey, openedOn: DateKey, text?: string, undo?: Undo) =>
      saved(date === openedOn ? text : t.common.savedTo(t.dates.day(date)), undo),
    deleted: (name: string, undo?: Undo) => {
      close();
      toast.deleted(t.common.deleted(name), undo);
    },
  };
}
