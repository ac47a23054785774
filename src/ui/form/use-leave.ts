import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { useToast } from '../toast';

/** The ways in which a finished form goes back, each with its toast. */
export function useLeave() {
  const t = useMessages();
  const toast = useToast();
  const navigation = useNavigation();

  // The user may have gone back while the write was under way.
  const goBack = () => navigation.isFocused() && navigation.goBack();

  return {
    saved: (text = t.common.saved) => {
      goBack();
      toast.saved(text);
    },
    deleted: (name: string, undo?: () => Promise<void>) => {
      goBack();
      toast.deleted(t.common.deleted(name), undo);
    },
  };
}
