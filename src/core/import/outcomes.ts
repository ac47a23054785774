import type { Line } from './sheet/sheet';

export const MAX_FILE_MB = 25;
/** Sixteen foods a day for ten years. */
export const MAX_ROWS = 60_000;
export const MAX_COLUMNS = 1000;

/** Why a whole file cannot be read. */
export type Refusal =
  | { cause: 'otherWorkbook' | 'zip' | 'pdf' | 'backup' | 'cutOff' }
  | { cause: 'empty' | 'noTable' | 'tooLarge' | 'tooWide' }
  | { cause: 'openQuote' | 'notText'; line: number };

type DateFault = 'noDate' | 'badDate' | 'outsideCalendar' | 'futureWeight';
type RowFault = 'cutOff' | 'extraCells' | 'summary' | 'deleted' | 'someoneElse' | 'nothing';
type CellFault = 'notANumber' | 'outOfRange' | 'detailLeftOut' | 'tooLong';
type EntryFault = 'noKcal' | 'noWeight' | 'noMinutes' | 'noEffort' | 'laterWeighIn' | 'known';
export type SkipReason = DateFault | RowFault | CellFault | EntryFault;

/** The lines that cannot be imported. Where one cell is at fault, a line has only its text. */
export type Skipped = Map<SkipReason, Set<Line>>;

export type SkipLine = (source: Line, reason: SkipReason, text?: string) => null;

/** An entry with one of these doubts is left out unless the user takes it. */
const GRAVE_DOUBTS = ['cutOff', 'total', 'differs', 'joinsMemo'] as const;
export const DOUBTS = [...GRAVE_DOUBTS, 'shortLine', 'weightJump', 'dateJump'] as const;
export type Doubt = (typeof DOUBTS)[number];

export const isGrave = (doubt?: Doubt): doubt is (typeof GRAVE_DOUBTS)[number] =>
  doubt !== undefined && GRAVE_DOUBTS.some((grave) => grave === doubt);
