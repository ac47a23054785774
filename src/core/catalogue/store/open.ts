import sql from 'sql-template-tag';
import type { CatalogueFile } from '../../../platform/sqlite/sqlite';
import { createDatabase, type Database } from '../../db/database';

/**
 * Opens the working copy if it is whole and current. The edition is stored at the very end of the
 * file, so a copy that was cut off fails here like a missing or an old one.
 */
export async function openCurrent(file: CatalogueFile): Promise<Database> {
  const catalogue = createDatabase(await file.open());

  try {
    const edition = await catalogue.value<string>(sql`SELECT edition FROM about`);
    if (edition !== file.edition) throw new Error('The food catalogue is another edition');
    return catalogue;
  } catch (error) {
    await catalogue.close();
    throw error;
  }
}

/** Copies the shipped catalogue on the first launch, after an update and after a failed copy. */
export async function openCatalogue(file: CatalogueFile): Promise<Database> {
  try {
    return await openCurrent(file);
  } catch {
    await file.copy();
    return openCurrent(file);
  }
}
