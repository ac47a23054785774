import { deleteMemo, saveMemoNote } from '../db/diary/memos';
import { useWrite } from './diary';
import { usePhotoWrite } from './photos';

export const useSaveMemoNote = () => useWrite(saveMemoNote);
export const useDeleteMemo = () => usePhotoWrite(deleteMemo);
