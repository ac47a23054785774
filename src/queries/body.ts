import { deleteBodyEntry, saveBodyEntry } from '../core/body/body-store';
import { useWrite } from './live/diary';

export const useSaveBodyEntry = () => useWrite(saveBodyEntry);
export const useDeleteBodyEntry = () => useWrite(deleteBodyEntry);
