import { sha256 } from '@noble/hashes/sha2.js';
import { Buffer } from 'buffer';
import { launchDiary } from '../../../src/core/safety/store/launch';
import { photoFolder } from '../../support/photo-folder';
import { sqliteFile } from '../../support/sqlite';

/** One step fails; or from one step on, all that need room fail; or from one step on, none runs. */
export const FAULTS = ['failure', 'full disk', 'kill'];

const NEEDS_ROOM = /^\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|COMMIT|VACUUM)/;

const WATCHING = /^\s*CREATE TEMP TRIGGER/;
const MIGRATING = /^\s*(CREATE(?! TEMP)|ALTER)/;

/** Opening and migrating a diary send dozens of these in a row, which all fail alike. */
const REPEATED = [WATCHING, MIGRATING];

const firstHalf = (bytes) => bytes.slice(0, bytes.length / 2);

/** A phone's storage over real SQLite, in which every statement and file operation is a step. */
export function simulatedPhone({ hasScreens = true } = {}) {
  const disk = new Map();
  const photos = photoFolder();
  const connections = new Set();
  const everyFile = [];
  let fault = null;

  function file(name) {
    if (!disk.has(name)) {
      disk.set(name, sqliteFile());
      everyFile.push(disk.get(name));
    }
    return disk.get(name);
  }

  async function endApp() {
    for (const connection of connections) await connection.close();
    connections.clear();
  }

  async function step(
    work,
    { needsRoom = false, isRepeat = false, halfway = () => undefined } = {},
  ) {
    if (!fault || (fault.kind === 'full disk' && !needsRoom)) return work();
    if (isRepeat && fault.stepsLeft >= 0) return work();
    if ((fault.stepsLeft -= 1) >= 0) return work();

    const isFirst = fault.stepsLeft === -1;
    if (fault.kind === 'failure' && !isFirst) return work();

    if (isFirst) await halfway();
    throw new Error(fault.kind === 'full disk' ? 'database or disk is full' : 'disk I/O error');
  }

  const write = (put, bytes) =>
    step(() => put(bytes), { needsRoom: true, halfway: () => put(firstHalf(bytes)) });

  function connect(target) {
    const connection = target.connect();
    connections.add(connection);

    async function copyHalfway(sql, values) {
      if (!sql.startsWith('VACUUM INTO')) return;
      await connection.execute(sql, values);
      const copy = [...disk.values()].find(({ path }) => path === values[0]);
      copy.write(firstHalf(copy.bytes()));
    }

    let lastKind;

    return {
      close: () => step(connection.close),
      execute(sql, values) {
        const kind = REPEATED.find((pattern) => pattern.test(sql));
        const isRepeat = kind !== undefined && kind === lastKind;
        lastKind = kind;
        // Those triggers only refresh screens and touch no file, yet they are most of a launch.
        if (isRepeat && kind === WATCHING && !hasScreens) return Promise.resolve([]);

        return step(() => connection.execute(sql, values), {
          needsRoom: NEEDS_ROOM.test(sql),
          isRepeat,
          halfway: () => copyHalfway(sql, values),
        });
      },
    };
  }

  const phone = {
    now: new Date('2027-01-07T08:30+09:00'),
    keychain: new Map(),
    /** The bytes of the temporary file that was last shared. */
    shared: null,
    file,

    clock: { now: () => phone.now },
    sha256: async (bytes) => sha256(bytes),
    secrets: { remove: (name) => step(() => phone.keychain.delete(name)) },

    diaryFiles: {
      list: () => step(() => [...disk.keys()]),
      open: (name) => step(() => connect(file(name))),
      pathOf: (name) => file(name).path,
      rename: (from, to) => step(() => disk.set(to, disk.get(from)).delete(from)),
      remove: (name) => step(() => disk.delete(name)),
    },

    photoFiles: {
      list: () => step(photos.list),
      read: (path) => step(() => photos.read(path)),
      write: (path, jpeg) => write((bytes) => photos.write(path, bytes), jpeg),
      remove: (path) => step(() => photos.remove(path)),
    },

    files: {
      clearTemporary: () => step(() => (phone.shared = null)),
      async share(outgoing) {
        const parts = [];
        await outgoing.write((part) => write((bytes) => parts.push(bytes), part));
        phone.shared = Buffer.concat(parts);
      },
    },

    catalogueOf(edition, shippedBytes, copy = sqliteFile()) {
      return {
        edition,
        open: () => step(() => connect(copy)),
        copy: () => write(copy.write, shippedBytes),
      };
    },

    /** Runs the task with a fault after so many steps. `isStruck` is false if it took fewer. */
    async strike(kind, stepsLeft, task) {
      fault = { kind, stepsLeft };
      const error = await task().then(
        () => null,
        (thrown) => thrown,
      );
      const isStruck = fault.stepsLeft < 0;
      fault = null;
      return { error, isStruck };
    },

    /** Ends the app wherever it is, and starts it again. `null` for a damaged diary. */
    async launch(onDamage = () => undefined) {
      await endApp();
      phone.diary = await launchDiary(phone, onDamage);
      return phone.diary;
    },

    /** A launched phone with the same files, which is quicker to make than by living its life again. */
    async twin() {
      const twin = simulatedPhone({ hasScreens: false });
      for (const [name, original] of disk) twin.file(name).write(original.bytes());
      for (const path of await photos.list())
        await twin.photoFiles.write(path, await photos.read(path));
      await twin.launch();
      return twin;
    },

    /** SQLite holds every file in memory, and thousands of phones would come to gigabytes. */
    async discard() {
      await endApp();
      for (const each of everyFile) each.write(new Uint8Array());
    },
  };

  return phone;
}
