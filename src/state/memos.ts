import { deleteMemo, saveMemoNote } from '../db/diary/memos';
import { useWrite } from './diary';

export const useSaveMemoNote = () => useWrite(saveMemoNote);
export const useDeleteMemo = () => useWrite(deleteMemo);
