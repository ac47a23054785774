import { remembering } from '../cells/words';
import { findColumn, readHeading } from './heading';

const METRICS = ['weight', 'bodyFat'] as const;

/** In a table with one measurement a row, a cell names it as a heading would. */
export const metricOf = remembering((cell) =>
  METRICS.find((field) => findColumn(field, [readHeading(cell)])),
);
