import { moveAssetsDatabase, openAsync } from '@op-engineering/op-sqlite';
import type { CatalogueFile, SqlConnection } from '../services/sqlite';

const DIARY_FILE = 'diary.db';
/** The name under which plugins/with-catalogue puts it into the app. */
const CATALOGUE_FILE = 'catalogue.db';

async function connect(options: Parameters<typeof openAsync>[0]): Promise<SqlConnection> {
  const db = await openAsync(options);

  return {
    execute: async (sql, values) => (await db.execute(sql, values)).rows,
    close: () => db.closeAsync(),
  };
}

export const openDiaryFile = () => connect({ name: DIARY_FILE });

export const shippedCatalogue = (edition: string): CatalogueFile => ({
  edition,
  open: () => connect({ name: CATALOGUE_FILE, readOnly: true }),

  async copy() {
    // Without `overwrite`, any file of that name counts as copied, even half of one.
    const isCopied = await moveAssetsDatabase({ filename: CATALOGUE_FILE, overwrite: true });
    if (!isCopied) throw new Error('The food catalogue could not be copied');
  },
});
