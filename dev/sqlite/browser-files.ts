import wasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { wrap } from 'comlink';
import type { DiaryFiles } from '../../src/platform/sqlite/sqlite';
import { urlOf } from '../browser/asset-url';
import type { Mount } from './worker';

/** After a reload, the old page may take a moment to release the files. */
const HANDOVER_MS = 4000;

const OTHER_TAB = `The diary is open in another tab. Close that one and reload.
日記は別のタブで開かれています。そのタブを閉じてから再読み込みしてください。`;

/** The files can be held by one tab at a time. This one keeps the lock for as long as it lives. */
const claimFiles = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('sqlite-files', { signal: AbortSignal.timeout(HANDOVER_MS) }, (lock) => {
        resolve(lock);
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Error(OTHER_TAB)));
  });

/** SQLite files in the browser's private file system, which only a worker can hold open. */
export async function mountBrowserFiles() {
  await claimFiles();

  const mount = wrap<Mount>(new Worker(new URL('./worker', window.location.href)));
  return mount(urlOf(wasm));
}

type BrowserFiles = Awaited<ReturnType<typeof mountBrowserFiles>>;

/** @param folder Begins and ends with a slash. */
export const diaryFilesIn = (files: BrowserFiles, folder: string): DiaryFiles => ({
  open: (name) => files.open(folder + name),
  pathOf: (name) => folder + name,
  rename: (from, to) => files.rename(folder + from, folder + to),
  remove: (name) => files.remove(folder + name),

  list: async () =>
    (await files.list())
      .filter((path) => path.startsWith(`${folder}diary`))
      .map((path) => path.slice(folder.length)),
});
