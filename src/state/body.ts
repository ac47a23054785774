import { deleteBodyEntry, saveBodyEntry } from '../db/diary/body-entries';
import { useDayWrite } from './day-write';
import { useUndoableDelete } from './diary';

export const useSaveBodyEntry = () => useDayWrite(saveBodyEntry);
export const useDeleteBodyEntry = () => useUndoableDelete(deleteBodyEntry);
