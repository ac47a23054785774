import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { useConfirm } from '../../ui/overlays/confirm';

/** Says what semi-premium would allow here, and leads to its screen if the user wants to see it. */
export function usePremiumPrompt() {
  const t = useMessages();
  const confirm = useConfirm();
  const navigation = useNavigation();

  return async (body: string) => {
    const question = { title: t.premium.promptTitle, body, confirmLabel: t.premium.seeMore };
    if (await confirm(question)) navigation.navigate('Premium');
  };
}
