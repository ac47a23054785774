import { deleteBodyEntry, saveBodyEntry } from '../core/body/body-store';
import { useUndoableDelete, useWrite } from './live/diary';
import { useEntryRefresh } from './live/entry-refresh';

export const useSaveBodyEntry = () => useWrite(saveBodyEntry, useEntryRefresh('body'));
export const useDeleteBodyEntry = () => useUndoableDelete(deleteBodyEntry, useEntryRefresh('body'));
