import { deleteBodyEntry, saveBodyEntry } from '../db/diary/body-entries';
import { useUndoableDelete, useWrite } from './diary';

export const useSaveBodyEntry = () => useWrite(saveBodyEntry);
export const useDeleteBodyEntry = () => useUndoableDelete(deleteBodyEntry);
