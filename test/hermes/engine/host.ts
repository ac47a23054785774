import { textOf } from './text';

// The only bytes that go to the host are those of SQLite's files, which came from it.
const described = (value) => (value instanceof Uint8Array ? `${value.length} bytes` : value);

function valueOf({ kind, data }) {
  if (kind === 'error') throw new Error(textOf(data));
  return kind === 'bytes' ? new Uint8Array(data) : JSON.parse(textOf(data)).value;
}

/** test/support/host.ts as a bundle reaches it: through the recorder or through the replay. */
export function hostOver({ ask }) {
  function call(name, values) {
    const reply = ask(JSON.stringify([name, ...values.map(described)]), name, values);
    return reply.then ? Promise.resolve(reply).then(valueOf) : valueOf(reply);
  }

  return new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...values) =>
          call(name, values),
    },
  );
}
