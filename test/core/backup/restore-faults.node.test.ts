// Its thousands of phones make too many statements to record for Hermes.
import { restoreBackup, undoRestore } from './diaries';
import { expectOldOrNew, newBackup, oldPhone, restoredPhone } from './every-step';
import { FAULTS } from './simulated-phone';

let backup;
beforeAll(async () => {
  backup = await newBackup();
});

describe.each(FAULTS)('a %s at any step', (fault) => {
  test.each([
    ['a restore', oldPhone, (phone) => restoreBackup(phone, backup)],
    ['undoing a restore', restoredPhone, undoRestore],
  ])('of %s leaves the old diary if it is reported, and else the new', (_, setUp, task) =>
    expectOldOrNew(fault, setUp, task),
  );
});
