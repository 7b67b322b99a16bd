import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { requirePython, serverDirectory } from './environment.mts';

const READY_LINE_PATTERN = /ready/i;

export interface DevServer {
  child: ChildProcessByStdio<null, Readable, null>;
  /** Resolves to true when the server accepts requests, or to false when it exits first. */
  isReady: Promise<boolean>;
}

/** Starts `python -m dev`. The server reports a missing prerequisite itself, on standard error. */
export function startDevServer(serverArguments: string[]): DevServer {
  const child = spawn(requirePython(), ['-u', '-m', 'dev', ...serverArguments], {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const isReady = new Promise<boolean>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (READY_LINE_PATTERN.test(line)) resolve(true);
    });
    child.on('exit', () => resolve(false));
  });
  return { child, isReady };
}
