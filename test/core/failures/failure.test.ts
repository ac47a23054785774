import { failureKindOf } from '../../../src/core/failures/failure';

test.each([
  ['database or disk is full', 'storageFull'],
  ['No space available for this operation', 'storageFull'],
  ['Setting the value of “passcode” exceeded the quota.', 'storageFull'],
  ['SQLITE_IOERR: sqlite3 result code 10: disk I/O error', 'storageFailed'],
  ['file is not a database', 'damaged'],
  ['UNIQUE constraint failed', null],
])('“%s” is %s', (message, kind) => expect(failureKindOf(new Error(message))).toBe(kind));
