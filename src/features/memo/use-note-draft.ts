import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MEMO_MAX_LENGTH, type MemoNote } from '../../core/memos/memo';
import { countCharacters } from '../../core/text/characters';
import { describeFailedSave } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { useAppStateChange } from '../../queries/device/app-state';
import { useDeleteMemo, useSaveMemoNote } from '../../queries/memos';

const SAVE_EVERY_MS = 1000;

export type NoteDraft = ReturnType<typeof useNoteDraft>;

/** A memo's text and icons while they are edited. They are saved each second, with no wait for a pause. */
export function useNoteDraft(initial: MemoNote) {
  const t = useMessages();
  const saveNote = useSaveMemoNote();
  const deleteMemo = useDeleteMemo();

  const [note, setNote] = useState(initial);
  const [savedNote, setSavedNote] = useState(initial);
  const [problem, setProblem] = useState<string | null>(null);
  // A ref, since closing saves too, and after Done that happens before the next render.
  const lastSaved = useRef(initial);
  // A save that was already due must not bring a deleted memo back.
  const isDeleted = useRef(false);

  const length = countCharacters(note.text.trim());
  const isTooLong = length > MEMO_MAX_LENGTH;

  function fail(error: unknown) {
    isDeleted.current = false;
    setProblem(describeFailedSave(error, t));
    return false;
  }

  /** Tells whether it worked. */
  async function save(next = note) {
    if (next === lastSaved.current || isDeleted.current) return true;

    return saveNote(next).then(() => {
      lastSaved.current = next;
      setSavedNote(next);
      setProblem(null);
      return true;
    }, fail);
  }

  function remove() {
    isDeleted.current = true;
    return deleteMemo(note.date).then(() => true, fail);
  }

  const saveNow = useEffectEvent(() => void save());

  const isDue = note !== savedNote && !isTooLong;

  useEffect(() => {
    if (!isDue) return;

    const timer = setInterval(() => saveNow(), SAVE_EVERY_MS);
    return () => clearInterval(timer);
  }, [isDue]);

  // The system may end an app that is out of sight, so then even too long a text is kept.
  useAppStateChange(() => save());

  return {
    note,
    length,
    isTooLong,
    isSaved: note === savedNote,
    isDeleted: () => isDeleted.current,
    problem,
    change: (changes: Partial<MemoNote>) => setNote((current) => ({ ...current, ...changes })),
    save,
    remove,
  };
}
