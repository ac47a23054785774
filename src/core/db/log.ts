// The diary's write-ahead log. A save appends to it and syncs once, where a journal takes three syncs.
import sql from 'sql-template-tag';
import type { SqlConnection } from '../../platform/sqlite/sqlite';
import { messageOf } from '../failures/failure';
import type { Statements } from './database';

export const startLog = (db: Statements) =>
  Promise.all([
    // A full phone cannot make the change. Its diary keeps the journal until a later launch.
    db.run(sql`PRAGMA main.journal_mode = WAL`).catch(() => undefined),
    // With anything less, a save that is shown as done would not have been synced.
    db.run(sql`PRAGMA synchronous = FULL`),
    // Apps are killed and not closed, so each launch reads the whole log. These keep it to 1 MB.
    db.run(sql`PRAGMA wal_autocheckpoint = 200`),
    db.run(sql`PRAGMA journal_size_limit = 1000000`),
  ]);

/** Moves the log into the diary's file, which is then whole by itself. */
export const emptyLog = (db: Statements) => db.run(sql`PRAGMA main.wal_checkpoint(TRUNCATE)`);

/**
 * Even a read needs the log's index, a file that is made anew at each launch. This is what SQLite
 * says where there is no room for it.
 */
export const mayLackLogIndex = (error: unknown) =>
  /disk I\/O error|unable to open database file/.test(messageOf(error));

/**
 * Must come before a connection's first read. It shuts every other connection out, so it is not the
 * rule: an app that Android restarts within its process may still have its last one open.
 */
export const keepLogIndexInMemory = (connection: SqlConnection) =>
  connection.execute('PRAGMA main.locking_mode = EXCLUSIVE', []);
