import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const CONFIGURATION_PATHS = [
  'app.config.ts',
  'assets',
  'index.ts',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/device/adapters/serverUrl.ts',
  'src/theme',
];

/** Copies the app's native configuration to a temporary directory. */
export function createProjectCopy() {
  const directory = mkdtempSync(join(tmpdir(), 'cipresso-prebuild-'));
  const getPath = (relativePath: string) => join(directory, relativePath);
  CONFIGURATION_PATHS.forEach((path) => cpSync(path, getPath(path), { recursive: true }));
  symlinkSync(resolve('node_modules'), getPath('node_modules'));

  /** `commandLine` starts with the name of an installed tool. Resolves to its standard output. */
  async function runTool(commandLine: string, environment: Record<string, string> = {}) {
    const [toolName, ...args] = commandLine.split(' ');
    const { stdout } = await promisify(execFile)(resolve(`node_modules/.bin/${toolName}`), args, {
      cwd: directory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    });
    return stdout;
  }

  return {
    getPath,
    runTool,
    readFile: (relativePath: string) => readFileSync(getPath(relativePath), 'utf8'),
    deleteDirectory: () => rmSync(directory, { recursive: true }),
  };
}
