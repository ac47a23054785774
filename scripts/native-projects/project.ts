import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');

const INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

export const read = (...parts: string[]) => readFileSync(path.join(...parts), 'utf8');

/** The first group of each match. */
export const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].flatMap(([, found]) => found ?? []);

export const runTool = (tool: string, ...args: string[]) =>
  execFileSync(process.execPath, [path.join(ROOT, 'node_modules', tool), ...args], {
    cwd: ROOT,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** Generates both native projects from a copy in that folder, which leaves the checkout as it is. */
export function generateProjects(folder: string) {
  for (const name of INPUTS) {
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');

  runTool('expo/bin/cli', 'prebuild', folder, '--no-install');
  // Xcode and Gradle run this to give the app its settings.
  runTool('expo-constants/scripts/getAppConfig.js', folder, folder);

  const ios = path.join(folder, 'ios');
  const [appName = ''] = findAll(readdirSync(ios).join('\n'), /^(.+)\.xcodeproj$/gm);
  const android = path.join(folder, 'android/app/src/main');
  const sources = readdirSync(android, { recursive: true }).join('\n');
  const [mainApplication = ''] = findAll(sources, /^(.+MainApplication\.kt)$/gm);

  return {
    appConfig: path.join(folder, 'app.config'),
    android,
    mainApplication: path.join(android, mainApplication),
    ios: path.join(ios, appName),
  };
}

export type Projects = ReturnType<typeof generateProjects>;

/** The file that Xcode copies into the app under that name, if there is one. */
export function iosResource({ ios }: Projects, name: string) {
  const xcodeProject = read(`${ios}.xcodeproj`, 'project.pbxproj');
  const [source] = findAll(xcodeProject, new RegExp(`path = "(.*${name})"`, 'g'));
  // Declared as a file to build, and then listed in the phase that copies resources.
  const isCopied = new RegExp(`(${name} in Resources \\*/) =.*\\1,`, 's').test(xcodeProject);

  return source && isCopied ? path.join(ios, '..', source) : null;
}
