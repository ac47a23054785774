import { isMap, isNode, LineCounter, parseDocument } from 'yaml';
import { InputError, type Place } from '../../checks/input-error';
import { ENTRY_SCHEMAS, type Entry } from './entry';

const KEY = /^[a-z][a-z0-9]*(-[a-z0-9]+)*$/;
const KIND_FIELDS = Object.keys(ENTRY_SCHEMAS).join(', ');

export function parseListFile(file: string, source: string): Entry[] {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { lineCounter, prettyErrors: false });

  const placeAt = (offset = 0): Place => ({ file, line: lineCounter.linePos(offset).line });
  const placeOf = (node: unknown) => placeAt(isNode(node) ? node.range?.[0] : 0);

  const [error] = document.errors;
  if (error) throw new InputError(placeAt(error.pos[0]), error.message);
  if (!isMap(document.contents))
    throw new InputError(placeAt(), 'expected foods, each under a key');

  return document.contents.items.map(({ key: keyNode, value: fields }) => {
    const key = String(keyNode);
    const place = placeOf(keyNode);
    if (!KEY.test(key)) throw new InputError(place, `${key}: expected a key such as miso-soup`);
    if (!isMap(fields)) throw new InputError(place, `${key}: expected the fields of a food`);

    const [, schema] = Object.entries(ENTRY_SCHEMAS).find(([field]) => fields.has(field)) ?? [];
    if (!schema) throw new InputError(place, `${key}: expected one of ${KIND_FIELDS}`);

    const result = schema.safeParse(fields.toJS(document));
    if (result.success) return { ...result.data, key, place };

    const { path = [], message = '' } = result.error.issues[0] ?? {};
    const culprit = path.length > 0 ? fields.getIn(path, true) : null;
    throw new InputError(placeOf(culprit ?? keyNode), `${[key, ...path].join('.')}: ${message}`);
  });
}
