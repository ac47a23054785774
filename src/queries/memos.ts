import { deleteMemo, saveMemoNote } from '../core/memos/memo-store';
import { useWrite } from './live/diary';

export const useSaveMemoNote = () => useWrite(saveMemoNote);
export const useDeleteMemo = () => useWrite(deleteMemo);
