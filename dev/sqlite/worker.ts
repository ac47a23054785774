import './worker-location';
import loadSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { wasmConnection } from './wasm-connection';

function filesIn(pool: SAHPoolUtil) {
  return {
    list: () => pool.getFileNames(),
    remove: (path: string) => pool.unlink(path),
    open: (path: string) => proxy(wasmConnection(new pool.OpfsSAHPoolDb(path))),

    async download(path: string, url: string) {
      const response = await fetch(url, { cache: 'no-cache' });
      await pool.importDb(path, await response.arrayBuffer());
    },
  };
}

async function mount(wasmUrl: string) {
  // The package's types leave out Emscripten's options, which are how it finds a moved file.
  const load: (options: { locateFile: () => string }) => ReturnType<typeof loadSqlite> = loadSqlite;
  const sqlite3 = await load({ locateFile: () => wasmUrl });

  return proxy(filesIn(await sqlite3.installOpfsSAHPoolVfs({})));
}

export type Mount = typeof mount;

expose(mount);
