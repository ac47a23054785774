import type { ReportChoices } from '../../core/report/report';
import { readReport } from '../../core/report/report-store';
import type { OnProgress } from '../../core/tasks/progress';
import { useToday } from '../device/clock';
import { useServices } from '../device/services-context';
import { useEater } from '../food/nutrition';
import { useDiary } from '../live/diary';
import { useSetup } from '../setup';

export function useReadReport() {
  const diary = useDiary();
  const setting = { today: useToday(), eater: useEater(), measures: useSetup().measures };

  return (choices: ReportChoices, onProgress: OnProgress) =>
    readReport(diary, setting, choices, onProgress);
}

export const useSharePdf = () => useServices().sharePdf;
