// Exports the dev entry for the browser into dev/dist, which the Playwright flows load.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { expoCliPath, rootDirectory } from './environment.mts';

const result = spawnSync(process.execPath, [expoCliPath, 'export', '--platform', 'web', '--no-minify'], {
  cwd: path.join(rootDirectory, 'dev'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
process.exit(result.status ?? 1);
