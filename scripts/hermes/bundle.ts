import { once } from 'es-toolkit';
import { loadConfig, runBuild } from 'metro';
import { execFile, execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import app from '../../app.json';
import { BUNDLE_NAME } from './outcome';

export const PROJECT_DIR = path.join(__dirname, '../..');

const COMPILER_DIR = path.dirname(require.resolve('hermes-compiler/package.json'));
const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join(
  COMPILER_DIR,
  'hermesc',
  COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
);

export interface Bundle {
  code: string;
  sourceMap: string;
}

/** A bundle that Hermes can run too. */
export interface Program extends Bundle {
  /** Compiles it, the first time. */
  bytecodeFile: () => Promise<string>;
}

/** Paths are from the project's root. */
export interface Sources {
  /** Its default export is called with the input and the modules, and resolves to JSON. */
  main: string;
  /** Further files, which `main` loads by their paths when it wants them. */
  modules?: string[];
}

function entryCode({ main, modules = [] }: Sources): string {
  const required = (file: string) => `require(${JSON.stringify(`../../../${file}`)})`;
  const loaders = modules.map((file) => `${JSON.stringify(file)}: () => ${required(file)}`);

  return `${required('test/hermes/engine/start')}.start(() => ${required(main)}, {${loaders.join()}});`;
}

/** With the options that Expo's CLI gives Metro for a release build. */
async function transform(entry: string) {
  // Babel chooses its plugins by this.
  process.env.NODE_ENV = 'production';

  const appConfig = await loadConfig({ cwd: PROJECT_DIR });
  // React Native's start-up needs native modules, so it is left to a program that stands them in.
  const serializer = { ...appConfig.serializer, getModulesRunBeforeMainModule: () => [] };
  const config = { ...appConfig, serializer };

  return runBuild(config, {
    entry,
    platform: 'ios',
    dev: false,
    minify: false,
    sourceMap: true,
    sourceMapUrl: `${BUNDLE_NAME}.map`,
    unstable_transformProfile: 'hermes-stable',
    customTransformOptions: {
      engine: 'hermes',
      routerRoot: 'app',
      reactCompiler: String(app.expo.experiments.reactCompiler),
    },
  });
}

/** Compiling takes longer than most runs, so each program's last bytecode is kept. */
async function compile(dir: string, code: string): Promise<string> {
  // Not awaited, so that the compiler is under way before the caller keeps this thread busy.
  const version = execFileSync(HERMESC, ['-version']);
  const hash = createHash('sha256').update(version).update(code).digest('hex');
  const bytecodeFile = path.join(dir, `${hash}.hbc`);
  if (existsSync(bytecodeFile)) return bytecodeFile;

  for (const file of readdirSync(dir)) if (file.endsWith('.hbc')) rmSync(path.join(dir, file));
  writeFileSync(path.join(dir, BUNDLE_NAME), code);
  const options = ['-emit-binary', '-O', '-w', '-out', 'draft.hbc', BUNDLE_NAME];
  await promisify(execFile)(HERMESC, options, { cwd: dir });
  renameSync(path.join(dir, 'draft.hbc'), bytecodeFile);
  return bytecodeFile;
}

/** Bundles and compiles a program as the phone's is. */
export async function bundle(name: string, sources: Sources): Promise<Program> {
  const dir = path.join(PROJECT_DIR, '.expo/hermes', name);
  const entry = path.join(dir, 'entry.js');
  mkdirSync(dir, { recursive: true });
  writeFileSync(entry, entryCode(sources));

  const { code, map } = await transform(entry);
  return { code, sourceMap: map, bytecodeFile: once(() => compile(dir, code)) };
}
