import { SourceMap, type SourceMapPayload } from 'node:module';
import type { Bundle } from './bundle';

/** What stack traces call a bundle on both engines. */
export const BUNDLE_NAME = 'bundle.js';

/** Begins the line on which test/hermes/engine/start.ts tells how a program ended. */
export const OUTCOME_MARK = '@outcome ';

const PLACE_IN_BUNDLE = new RegExp(`${BUNDLE_NAME}:(\\d+):(\\d+)`, 'g');

/** Points the stack traces in a text at the source files. */
function withSourcePlaces(text: string, { sourceMap }: Bundle): string {
  let map: SourceMap | undefined;

  return text.replace(PLACE_IN_BUNDLE, (place, line: string, column: string) => {
    map ??= new SourceMap(JSON.parse(sourceMap) as SourceMapPayload);
    const origin = map.findOrigin(Number(line), Number(column));
    return 'fileName' in origin
      ? `${origin.fileName.replaceAll('\\', '/')}:${origin.lineNumber}`
      : place;
  });
}

/** What a program resolved to, from the lines that it printed. Throws what it threw. */
export function resultOf(program: Bundle, engine: string, lines: string[]): unknown {
  const outcomeLine = lines.find((line) => line.startsWith(OUTCOME_MARK));
  const printed = lines.filter((line) => line !== '' && line !== outcomeLine).join('\n');
  if (printed) console.log(`On ${engine}:\n${withSourcePlaces(printed, program)}`);
  if (!outcomeLine) throw new Error(`On ${engine}, the program stopped before its end.`);

  const { result, error } = JSON.parse(
    withSourcePlaces(outcomeLine.slice(OUTCOME_MARK.length), program),
  ) as { result?: unknown; error?: string };
  if (error !== undefined) throw new Error(`On ${engine}: ${error}`);
  return result;
}
