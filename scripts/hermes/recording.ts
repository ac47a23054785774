import { createHash } from 'node:crypto';
import { isUint8Array } from 'node:util/types';

/** Where something lies among a recording's data. */
type Span = [start: number, end: number];

interface Reply {
  kind: 'json' | 'bytes' | 'error';
  data: Uint8Array;
}

interface Call {
  request: Span;
  isAsync: boolean;
  kind?: Reply['kind'];
  reply?: Span;
}

export type Host = Record<string, (...values: never[]) => unknown>;

// Hermes has no decoder of its own, and UTF-16 needs none.
const textBytes = (text: string) => Buffer.from(text, 'utf16le');

const replyOf = (value: unknown): Reply =>
  isUint8Array(value)
    ? { kind: 'bytes', data: value }
    : { kind: 'json', data: textBytes(JSON.stringify({ value })) };

const refusalOf = (error: unknown): Reply => ({
  kind: 'error',
  data: textBytes(error instanceof Error ? error.message : String(error)),
});

/** Passes a program's calls on to the host, and keeps them for test/hermes/engine/replay.ts. */
export function createRecorder(host: Host) {
  const calls: Call[] = [];
  const parts: Uint8Array[] = [];
  const spans = new Map<string, Span>();
  const underWay: Promise<Reply>[] = [];
  let sizeBytes = 0;

  function keep(data: Uint8Array): Span {
    const hash = createHash('sha1').update(data).digest('base64');
    const known = spans.get(hash);
    if (known) return known;

    const span: Span = [sizeBytes, (sizeBytes += data.length)];
    spans.set(hash, span);
    parts.push(data);
    return span;
  }

  return {
    ask: (request: string, name: string, values: unknown[]): Reply | Promise<Reply> => {
      const call: Call = { request: keep(textBytes(request)), isAsync: false };
      calls.push(call);

      function record(reply: Reply): Reply {
        Object.assign(call, { kind: reply.kind, reply: keep(reply.data) });
        return reply;
      }

      try {
        const work = host[name];
        if (!work) throw new Error(`The host has no ${name}`);

        // SQLite would not know the arrays of the program's context for arrays.
        const result = work(...(structuredClone(values) as never[]));
        if (!(result instanceof Promise)) return record(replyOf(result));

        call.isAsync = true;
        const reply = result.then(replyOf, refusalOf).then(record);
        underWay.push(reply);
        return reply;
      } catch (error) {
        return record(refusalOf(error));
      }
    },

    /** Waits for the calls that are under way, and tells whether there were any. */
    settle: async () => (await Promise.all(underWay.splice(0))).length > 0,

    /** Four bytes for the index's size, a JSON index of the input and the calls, then their data. */
    recording(input: unknown): Buffer {
      const index = textBytes(JSON.stringify({ input, calls }));
      const header = Buffer.alloc(4);
      header.writeUInt32LE(index.length);
      return Buffer.concat([header, index, ...parts]);
    },
  };
}
