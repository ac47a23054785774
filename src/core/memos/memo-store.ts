import sql, { type Sql } from 'sql-template-tag';
import type { Database, Statements } from '../db/database';
import type { DateKey, DateRange } from '../time/dates';
import { emptyMemo, isEmptyNote, MEMO_ICONS, type Memo, type MemoNote } from './memo';
import { readPhotos } from './photo-store';

/** A restored file may name an icon that the app cannot draw. */
const knownIcons = (json: string) =>
  (JSON.parse(json) as unknown[]).flatMap((name) => MEMO_ICONS.filter((icon) => icon === name));

export async function selectMemoNotes(db: Statements, condition: Sql): Promise<MemoNote[]> {
  const rows = await db.all<Record<keyof MemoNote, string>>(
    sql`SELECT date, text, icons FROM memos WHERE ${condition} ORDER BY date`,
  );
  return rows.map((row) => ({ ...row, icons: knownIcons(row.icons) }));
}

export const readMemoNotes = (db: Statements, { from, to }: DateRange) =>
  selectMemoNotes(db, sql`date BETWEEN ${from} AND ${to}`);

/** A day has a memo if it has a note, photos or both. */
export async function readMemos(db: Statements, range: DateRange): Promise<Map<DateKey, Memo>> {
  const [notes, photos] = await Promise.all([readMemoNotes(db, range), readPhotos(db, range)]);
  const memos = new Map<DateKey, Memo>(notes.map((note) => [note.date, { ...note, photos: [] }]));

  for (const { date, ...photo } of photos) {
    const memo = memos.get(date) ?? emptyMemo(date);
    memos.set(date, { ...memo, photos: [...memo.photos, photo] });
  }
  return memos;
}

/** Replaces the day's text and icons, and leaves its photos alone. */
export const saveMemoNote = (db: Statements, note: MemoNote) =>
  db.run(
    isEmptyNote(note)
      ? sql`DELETE FROM memos WHERE date = ${note.date}`
      : sql`INSERT OR REPLACE INTO memos (date, text, icons)
          VALUES (${note.date}, ${note.text.trim()}, ${JSON.stringify(note.icons)})`,
  );

export async function deleteMemoRows(tx: Statements, date: DateKey) {
  await saveMemoNote(tx, emptyMemo(date));
  await tx.run(sql`DELETE FROM memoPhotos WHERE date = ${date}`);
}

export const deleteMemo = (db: Database, date: DateKey) =>
  db.transaction((tx) => deleteMemoRows(tx, date));
