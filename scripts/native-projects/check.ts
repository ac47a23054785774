// Fails unless the native projects that `expo prebuild` writes hold what the app relies on.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { permissionFaults, permissionTextFaults } from './permission-faults';
import { generateProjects } from './project';
import { backupFaults, catalogueFaults } from './storage-faults';

const CHECKS = [catalogueFaults, backupFaults, permissionFaults, permissionTextFaults];

const folder = mkdtempSync(path.join(tmpdir(), 'native-projects-'));

try {
  const projects = generateProjects(folder);
  const faults = CHECKS.flatMap((check) => [...check(projects)]);
  for (const fault of faults) console.error(`${fault}.`);

  if (faults.length > 0) process.exitCode = 1;
  else console.log('Both native projects have the right catalogue, backup rules and permissions.');
} finally {
  rmSync(folder, { recursive: true });
}
