// Runs the server's dev entry and Expo together. When either exits, the other is stopped.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import {
  expoCliPath,
  exitWithMessage,
  requirePython,
  rootDirectory,
  serverDirectory,
} from './environment.mts';

const API_PORT = 8000;

if (!existsSync(expoCliPath)) exitWithMessage("The app's packages are missing. Run: npm ci");

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill('SIGTERM');
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  void once(child, 'exit').then(([exitCode]) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

// The server binds every interface so that a phone on the same network can reach it.
const serverArguments = ['-u', '-m', 'dev', '--host', '0.0.0.0', '--port', String(API_PORT)];
const server = spawn(requirePython(), serverArguments, {
  cwd: serverDirectory,
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.stdout.pipe(process.stdout);
superviseChild(server);

// A server that exits first has reported the cause on standard error.
const isServerReady = await new Promise<boolean>((resolve) => {
  createInterface(server.stdout).on('line', (line) => {
    if (/ready/i.test(line)) resolve(true);
  });
  server.on('exit', () => resolve(false));
});

if (isServerReady) {
  const expoArguments = [expoCliPath, 'start', 'dev', ...process.argv.slice(2)];
  superviseChild(spawn(process.execPath, expoArguments, { cwd: rootDirectory, stdio: 'inherit' }));
}
