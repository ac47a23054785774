import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { MEMO_MAX_LENGTH } from '../../core/memos/memo';
import { charactersOf } from '../../core/text/characters';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useConfirm } from '../../ui/overlays/confirm';
import type { NoteDraft } from './use-note-draft';

/** Holds the editor open until its text is saved, or the user has agreed to lose some of it. */
export function useSaveOnLeaving(draft: NoteDraft) {
  const t = useMessages();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function offerToCut() {
    const body = t.memo.cutBody(formatNumber(MEMO_MAX_LENGTH));
    if (!(await confirm({ title: t.memo.cutTitle, body, confirmLabel: t.memo.cut }))) return false;

    const text = charactersOf(draft.note.text.trim()).slice(0, MEMO_MAX_LENGTH).join('');
    return draft.save({ ...draft.note, text });
  }

  async function mayLeave() {
    if (draft.isDeleted()) return true;
    if (draft.isTooLong) return offerToCut();

    const { discardTitle: title, discardBody: body, discard: confirmLabel } = t.forms;
    return (await draft.save()) || confirm({ title, body, confirmLabel });
  }

  async function leave(action: NavigationAction) {
    // After a double tap the editor has already closed, and the action would close the day too.
    if ((await mayLeave()) && navigation.isFocused()) navigation.dispatch(action);
  }

  usePreventRemove(!draft.isSaved || draft.isTooLong, ({ data }) => void leave(data.action));
}
