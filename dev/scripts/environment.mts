import { existsSync } from 'node:fs';
import path from 'node:path';

export const rootDirectory = path.resolve(import.meta.dirname, '../..');
export const serverDirectory = path.join(rootDirectory, 'server');
export const expoCliPath = path.join(rootDirectory, 'node_modules/expo/bin/cli');
export const offlineExpoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the interpreter in server/.venv, or exits with the command that creates it. */
export function requirePython(): string {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(serverDirectory, '.venv', executable);
  if (!existsSync(pythonPath)) {
    exitWithMessage(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock",
    );
  }
  return pythonPath;
}
