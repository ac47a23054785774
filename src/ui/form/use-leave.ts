import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { useToast } from '../toast';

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

  return {
    saved: (text?: string) => {
      close();
      toast.saved(text ?? t.common.saved);
    },
    deleted: (name: string, undo?: () => Promise<void>) => {
      close();
      toast.deleted(t.common.deleted(name), undo);
    },
  };
}
