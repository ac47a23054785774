// Fails unless the native projects that `expo prebuild` writes hold what the app relies on.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fontFaults } from './font-faults';
import { permissionFaults, permissionTextFaults } from './permission-faults';
import { generateProjects } from './project';
import { reanimatedFaults } from './reanimated-faults';
import { sceneFaults } from './scene-faults';
import { backupFaults, catalogueFaults } from './storage-faults';

const CHECKS = [
  catalogueFaults,
  fontFaults,
  backupFaults,
  permissionFaults,
  permissionTextFaults,
  sceneFaults,
  reanimatedFaults,
];

const folder = mkdtempSync(path.join(tmpdir(), 'native-projects-'));

try {
  const projects = generateProjects(folder);
  const faults = CHECKS.flatMap((check) => [...check(projects)]);
  for (const fault of faults) console.error(`${fault}.`);

  if (faults.length > 0) process.exitCode = 1;
  else console.log('Both native projects hold what the app relies on.');
} finally {
  rmSync(folder, { recursive: true });
}
