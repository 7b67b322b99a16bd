// Runs the server's Python interpreter in server/ with this script's arguments.
import { spawnSync } from 'node:child_process';

import { requirePython, serverDirectory } from './environment.mts';

const result = spawnSync(requirePython(), process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
process.exit(result.status ?? 1);
