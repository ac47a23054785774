import wasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { wrap } from 'comlink';
import type { DiaryFiles } from '../../src/platform/sqlite/sqlite';
import { urlOf } from '../browser/asset-url';
import { sendingBatches } from './batches';
import type { Mount } from './worker';

/** SQLite files in the browser's private file system, which only a worker can hold open. */
export async function mountBrowserFiles() {
  const mount = wrap<Mount>(new Worker(new URL('./worker', window.location.href)));
  const files = await mount(urlOf(wasm));

  return {
    list: () => files.list(),
    open: async (path: string) => sendingBatches(await files.open(path)),
    rename: (from: string, to: string) => files.rename(from, to),
    remove: (path: string) => files.remove(path),
    download: (path: string, url: string) => files.download(path, url),
  };
}

export type BrowserFiles = Awaited<ReturnType<typeof mountBrowserFiles>>;

/** @param folder Begins and ends with a slash. */
export const diaryFilesIn = (files: Promise<BrowserFiles>, folder: string): DiaryFiles => ({
  open: async (name) => (await files).open(folder + name),
  pathOf: (name) => folder + name,
  rename: async (from, to) => (await files).rename(folder + from, folder + to),
  remove: async (name) => (await files).remove(folder + name),

  list: async () =>
    (await (await files).list())
      .filter((path) => path.startsWith(`${folder}diary`))
      .map((path) => path.slice(folder.length)),
});
