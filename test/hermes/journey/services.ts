import { concatBytes } from '@noble/hashes/utils.js';
import { localBackend } from '../../../dev/local/backend';
import { PhoneSprite } from '../../../src/platform/sprite/phone-sprite';
import { simulatedPhone } from '../../core/backup/simulated-phone';
import { builtCatalogueFile } from '../../support/sqlite';

const done = async () => undefined;
const nothing = () => undefined;

/** The file that the picker gives next. One that the app shares takes its place. */
export const otherApps = { toPick: null };

const files = {
  async pick() {
    const { name, bytes } = otherApps.toPick;
    const read = async (offset, length) => bytes.slice(offset, offset + length);
    return { name, sizeBytes: bytes.length, read };
  },
  async share({ name, write }) {
    const parts = [];
    await write(async (part) => void parts.push(part));
    otherApps.toPick = { name, bytes: concatBytes(...parts) };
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
