import { execFile } from 'node:child_process';
import { appendFile, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Program } from './bundle';
import { resultOf } from './outcome';
import { vmPath } from './vm-path';

const TIMEOUT_MS = 600_000;

function printedLines(file: string, zone: string): Promise<string[]> {
  const options = { env: { ...process.env, TZ: zone }, maxBuffer: Infinity, timeout: TIMEOUT_MS };

  return new Promise((resolve) => {
    // React Native turns the engine's queue of microtasks on too.
    execFile(vmPath(), ['-Xmicrotask-queue', file], options, (error, stdout, stderr) => {
      resolve([...stdout.split('\n'), error?.message ?? stderr]);
    });
  });
}

/** The VM cannot read files, so the recording is appended to the bytecode, where a program can. */
export async function runOnHermes(program: Program, recording: Uint8Array, zone: string) {
  const dir = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  try {
    const file = path.join(dir, 'program.hbc');
    await copyFile(await program.bytecodeFile(), file);
    await appendFile(file, recording);
    return resultOf(program, 'Hermes', await printedLines(file, zone));
  } finally {
    await rm(dir, { recursive: true });
  }
}
