import { concatBytes } from '@noble/hashes/utils.js';
import { localBackend } from '../../../dev/local/backend';
import { PhoneSprite } from '../../../src/platform/sprite/phone-sprite';
import { simulatedPhone } from '../../core/backup/simulated-phone';
import { builtCatalogueFile } from '../../support/sqlite';

const done = async () => undefined;
const nothing = () => undefined;

/** A file stays in the parts in which it was written, since no phone joins them on the app's thread. */
function fileOf(name, parts) {
  let sizeBytes = 0;
  const placed = parts.map((bytes) => ({
    bytes,
    start: sizeBytes,
    end: (sizeBytes += bytes.length),
  }));

  async function read(offset, length) {
    const pieces = placed
      .filter(({ start, end }) => start < offset + length && end > offset)
      .map(({ bytes, start }) =>
        bytes.subarray(Math.max(0, offset - start), offset + length - start),
      );
    return concatBytes(...pieces);
  }

  return { name, sizeBytes, read };
}

let toPick = null;

/** Sets the file that the picker gives next. One that the app shares takes its place. */
export const offerFile = ({ name, bytes }) => void (toPick = fileOf(name, [bytes]));

const files = {
  pick: async () => toPick,
  async share({ name, write }) {
    const parts = [];
    await write(async (part) => void parts.push(part));
    toPick = fileOf(name, parts);
  },
  clearTemporary: done,
};

let filesOpened = 0;

/** A phone's SQLite answers from another thread, so never within the turn that asked. */
function onOtherThread({ execute, close }) {
  // Engines order a turn's promises differently. A delay for each file settles which answers first.
  const delayMs = (filesOpened += 1) / 1024;
  const nextTurn = () => new Promise((resolve) => setTimeout(resolve, delayMs));

  return {
    execute: (sql, values) => nextTurn().then(() => execute(sql, values)),
    close: () => nextTurn().then(close),
  };
}

export function createServices(phone = simulatedPhone()) {
  const { diaryFiles, photoFiles, sha256 } = phone;
  const catalogueFile = builtCatalogueFile();
  const secrets = new Map();
  const orders = new Map();
  let bytesDrawn = 0;

  return {
    diaryFiles: { ...diaryFiles, open: (name) => diaryFiles.open(name).then(onOtherThread) },
    catalogueFile: { ...catalogueFile, open: () => catalogueFile.open().then(onOtherThread) },
    files,
    Sprite: PhoneSprite,
    loadChart: () => import('../../../src/platform/chart/phone-chart'),
    clock: { now: () => new Date(), uptimeMs: () => performance.now() },
    deviceLanguages: () => ['en-JP'],
    photoFiles,
    sha256,
    randomBytes: (count) => Uint8Array.from({ length: count }, () => (bytesDrawn += 1)),
    secrets: {
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
    ...localBackend(catalogueFile, {
      getItem: (name) => orders.get(name),
      setItem: (name, orderId) => orders.set(name, orderId),
    }),
    connectivity: {
      watch(onChange) {
        onChange(true);
        return nothing;
      },
    },

    appWindow: { hideSplash: nothing, setBackground: nothing },
    barcodeCamera: null,
    biometrics: { kind: async () => null },
    hideInAppSwitcher: done,
    notifications: {
      nameChannel: done,
      isAllowed: async () => false,
      schedule: done,
      onTap: () => nothing,
    },
    photoPicker: { takeInterrupted: async () => null },
  };
}
