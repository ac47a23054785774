/** After a reload, the old page may take a moment to release the files. */
const HANDOVER_MS = 4000;

const OTHER_TAB = `The diary is open in another tab. Close that one and reload.
日記は別のタブで開かれています。そのタブを閉じてから再読み込みしてください。`;

/** The files can be held by one tab at a time. This one keeps the lock for as long as it lives. */
export const claimFiles = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('sqlite-files', { signal: AbortSignal.timeout(HANDOVER_MS) }, (lock) => {
        resolve(lock);
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Error(OTHER_TAB)));
  });
