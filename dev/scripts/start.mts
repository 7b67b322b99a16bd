// Runs the server's dev entry and Expo together. When either exits, the other is stopped.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { expoCliPath, exitWithMessage, rootDirectory } from './environment.mts';
import { startDevServer } from './server-process.mts';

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
const server = startDevServer(['--host', '0.0.0.0', '--port', String(API_PORT)]);
server.child.stdout.pipe(process.stdout);
superviseChild(server.child);

if (await server.isReady) {
  const expoArguments = [expoCliPath, 'start', 'dev', ...process.argv.slice(2)];
  superviseChild(spawn(process.execPath, expoArguments, { cwd: rootDirectory, stdio: 'inherit' }));
}
