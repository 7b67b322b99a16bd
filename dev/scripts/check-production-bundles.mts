// Exports the production entry for iOS and Android, and fails when a bundle contains a module from dev/.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, expoCliPath, offlineExpoEnvironment, rootDirectory } from './environment.mts';

const platforms = ['ios', 'android'];
const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler has no Linux build for Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const buildSettings = { API_URL: 'https://kitayo.example', SUPPORT_ADDRESS: 'support@kitayo.example' };

execFileSync(
  process.execPath,
  [expoCliPath, 'export', '--source-maps', ...platformArguments, ...bytecodeArguments],
  {
    cwd: rootDirectory,
    env: { ...offlineExpoEnvironment, ...buildSettings },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of platforms) {
  const sourceMapPaths = globSync(path.join(rootDirectory, `dist/_expo/static/js/${platform}/*.map`));
  const sources = sourceMapPaths.flatMap(
    (sourceMapPath) => (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.includes('/src/App.tsx')) {
    exitWithMessage(`The ${platform} source map does not list /src/App.tsx, so its paths cannot be checked.`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) exitWithMessage(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
