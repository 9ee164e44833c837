// Exports the iOS and Android release bundles, and checks their contents and size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getPackageBinary } from '@/dev/stack/processes';

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> };

const OUTPUT_DIRECTORY = 'build/export';
const MEGABYTE = 1_000_000;
const MAX_BYTECODE_MB = 6.5;
const MAX_EXPORT_MB = 10;
const TOOLING_SOURCE = /^\/?(dev|test|__tests__|e2e|benchmarks|scripts)\//;

const readOutput = <Json>(file: string): Json =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
const getSizeMb = (file: string): number =>
  statSync(path.join(OUTPUT_DIRECTORY, file)).size / MEGABYTE;

execFileSync(
  getPackageBinary('expo'),
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    env: {
      ...process.env,
      API_URL: 'https://api.example.com',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    encoding: 'utf8',
  },
);

const failures: string[] = [];
for (const [platform, { bundle, assets }] of Object.entries(
  readOutput<Metadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readOutput<{ sources: string[] }>(`${bundle}.map`);
  const bytecodeMb = getSizeMb(bundle);
  const exportMb = assets.reduce((total, asset) => total + getSizeMb(asset.path), bytecodeMb);
  console.log(
    `${platform}: ${sources.length} modules, bytecode ${bytecodeMb.toFixed(2)} MB, with assets ${exportMb.toFixed(2)} MB`,
  );

  // Guards the next check against a change in how source paths are written.
  if (!sources.includes('/index.ts'))
    failures.push(`${platform}: the source map does not list /index.ts`);
  for (const source of sources.filter((name) => TOOLING_SOURCE.test(name)))
    failures.push(`${platform}: the bundle contains ${source}`);
  if (bytecodeMb > MAX_BYTECODE_MB)
    failures.push(`${platform}: the bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  if (exportMb > MAX_EXPORT_MB)
    failures.push(`${platform}: the export exceeds ${MAX_EXPORT_MB} MB`);
}

if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exitCode = 1;
}
