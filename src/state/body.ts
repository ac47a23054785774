import { deleteBodyEntry, saveBodyEntry } from '../db/diary/body-entries';
import { useUndoableDelete, useWrite } from './diary';
import { useEntryRefresh } from './entry-refresh';

export const useSaveBodyEntry = () => useWrite(saveBodyEntry, useEntryRefresh('body'));
export const useDeleteBodyEntry = () => useUndoableDelete(deleteBodyEntry, useEntryRefresh('body'));
