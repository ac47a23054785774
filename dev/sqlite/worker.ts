import './worker-location';
import loadSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { servingBatches } from './batches';
import { claimFiles } from './claim-files';
import { wasmConnection } from './wasm-connection';

/** The pool does not grow by itself. An open file may need a journal, and a copy with its own. */
const SPARE_FILES = 6;

function filesIn(pool: SAHPoolUtil) {
  /** The pool takes in only what looks like a database, so other bytes are kept inside one. */
  function keepUnreadable(path: string, bytes: Uint8Array) {
    const db = new pool.OpfsSAHPoolDb(path);
    db.exec({ sql: 'CREATE TABLE unreadable AS SELECT ? AS bytes', bind: [bytes] });
    db.close();
  }

  return {
    list: () => pool.getFileNames(),
    remove: (path: string) => void pool.unlink(path),

    async open(path: string) {
      await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
      const db = new pool.OpfsSAHPoolDb(path);
      // The pool has no shared memory, and without that only a file held in this way can have a log.
      db.exec('PRAGMA main.locking_mode = EXCLUSIVE');
      return proxy(servingBatches(wasmConnection(db)));
    },

    /** The pool cannot rename, but it names an imported file only once all of it is written. */
    async rename(from: string, to: string) {
      const bytes = pool.exportFile(from);

      try {
        await pool.importDb(to, bytes);
      } catch {
        keepUnreadable(to, bytes);
      }
      pool.unlink(from);
    },

    async download(path: string, url: string) {
      const response = await fetch(url, { cache: 'no-cache' });
      await pool.importDb(path, await response.arrayBuffer());
    },
  };
}

async function mount(wasmUrl: string) {
  // The package's types leave out Emscripten's options, which are how it finds a moved file.
  const load: (options: { locateFile: () => string }) => ReturnType<typeof loadSqlite> = loadSqlite;
  const [sqlite3] = await Promise.all([load({ locateFile: () => wasmUrl }), claimFiles()]);

  // By default a pool that fails to start, as it may on a full disk, deletes all its files.
  const pool = sqlite3.installOpfsSAHPoolVfs({ preserveOnInitFailure: true });
  // WebAssembly is compiled as it first runs. Here that happens while the page is still loading.
  new sqlite3.oo1.DB().exec('CREATE TABLE days (date UNIQUE); SELECT * FROM days').close();

  return proxy(filesIn(await pool));
}

export type Mount = typeof mount;

expose(mount);
