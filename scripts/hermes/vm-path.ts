import { readFileSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

function neededVersion(): string {
  const reactNative = path.dirname(require.resolve('react-native/package.json'));
  return readFileSync(path.join(reactNative, 'sdks/.hermesv1version'), 'utf8').trim();
}

/** The Hermes VM that HERMES_PATH names. */
export function vmPath(): string {
  const setting = process.env.HERMES_PATH;
  const program = setting && which.sync(setting, { nothrow: true });
  if (program) return program;

  throw new Error(
    `${setting ? `There is no program at ${setting}` : 'No Hermes VM was given'}. ` +
      `Set HERMES_PATH to the \`hermes\` program of ${neededVersion()}, which React Native ships. ` +
      'The `hermesc` in node_modules only compiles.',
  );
}
