// Exports the dev entry for the browser into dev/dist, which the Playwright flows load.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { expoCliPath, offlineExpoEnvironment, rootDirectory } from './environment.mts';

const result = spawnSync(process.execPath, [expoCliPath, 'export', '--platform', 'web', '--no-minify'], {
  cwd: path.join(rootDirectory, 'dev'),
  env: offlineExpoEnvironment,
  stdio: ['ignore', 'ignore', 'inherit'],
});
process.exit(result.status ?? 1);
