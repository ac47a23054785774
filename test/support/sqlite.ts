import { openDiary } from '../../src/core/db/open';
import { saveProfileAndGoal } from '../../src/core/goals/dieter-store';
import { lazy } from '../../src/core/text/lazy';
import { GOAL, PROFILE } from './examples';
import { projectText } from './project-text';

let filesMade = 0;

const connectionOf = (id) => ({
  execute: (sql, values) => host.execute(id, sql, values),
  close: () => host.close(id),
});

/** A file in the memory of real SQLite, which outlives its connections as one on disk does. */
export function sqliteFile() {
  const path = `/test-${(filesMade += 1)}.db`;

  return {
    path,
    connect: (flags = 'c') => connectionOf(host.connect(path, flags)),
    exec: (script) => host.runScript(path, script),
    bytes: () => host.readDatabase(path),
    write: (bytes) => host.writeDatabase(path, bytes),
  };
}

/** What `npm run catalogue` built, as the app's `CatalogueFile`. */
export const builtCatalogueFile = () => ({
  edition: host.builtEdition(),
  open: async () => connectionOf(host.connectToBuiltCatalogue()),
  copy: async () => undefined,
});

/** The SQL that makes a small diary as that format stored it. */
export const diaryScript = (format) =>
  projectText(`test/core/db/fixtures/diary-format-${format}.sql`);

/** Migrating takes far longer than most tests, so it is done once and the file is copied. */
const onboardedBytes = lazy(async () => {
  const file = sqliteFile();
  await saveProfileAndGoal(await openDiary(file.connect()), PROFILE, GOAL);
  return file.bytes();
});

export async function onboardedDiary() {
  const file = sqliteFile();
  file.write(await onboardedBytes());
  return openDiary(file.connect());
}
