import { openTab, see, tap } from '../user';
import { seeImported } from './import';
import { seeCalendar } from './log';

export async function backUpAndRestore() {
  await openTab('Settings');
  await tap(/^Backup and Data, No backup yet/);
  await tap('Back up now');
  await tap('I saved it');
  await see('text', 'Last backup: Jan 7, 2027');

  await tap('Erase all data');
  await tap('Erase');
  await see('button', 'Get started');

  await tap('Restore from a backup');
  await tap('Choose a backup file');
  await tap('Restore');

  await seeCalendar();
  await seeImported();
}
