import path from 'node:path';

export interface Place {
  file: string;
  /** The line of a text file or the row of a sheet, counted from 1. */
  line?: number;
}

export function describePlace({ file, line }: Place): string {
  const relative = path.relative('.', file);
  const shown = relative.startsWith('..') ? file : relative;
  return line === undefined ? shown : `${shown}:${line}`;
}

/** A fault in what the build was given, which its message alone is enough to mend. */
export class InputError extends Error {
  constructor(place: Place, cause: string) {
    super(`${describePlace(place)}: ${cause}`);
  }
}
