import { messageOf } from '../../src/core/failures/failure';

/** A command that fails says why in a line, and exits with 1. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exit(1);
  });
}
