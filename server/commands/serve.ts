import { readSettings } from '../settings';
import { startServer } from '../start';
import { runCommand } from './run';

runCommand(async () => startServer(readSettings()));
