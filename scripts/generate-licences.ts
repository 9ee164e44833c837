// Writes constants/licences.json from the packages in the release bundles, and the direct
// dependencies, some of which ship native code only.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';

type Manifest = { name: string; license: string; author?: string | { name: string } };

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_FILE = path.join(ROOT_DIRECTORY, 'constants/licences.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(file, 'utf8')) as Value;
}

function listBundledSources(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'brando-licences-'));
  try {
    const options = [
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ];
    execFileSync('npx', ['expo', 'export', ...options], {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        API_URL: 'https://api.example.com',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => readJson<{ sources: string[] }>(path.join(outputDirectory, file)).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function listPackageDirectories(): string[] {
  const sources = [
    ...Object.keys(dependencies).map((name) => `/node_modules/${name}`),
    ...listBundledSources(),
  ];
  const directories = sources.flatMap(
    (source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
  return [...new Set(directories)].map((directory) => path.join(ROOT_DIRECTORY, directory));
}

/** For a package without a licence file: its author, and the licence's address at SPDX. */
function describeLicence({ license, author }: Manifest): string[] {
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return [
    ...(authorName ? [`Author: ${authorName}`] : []),
    `https://spdx.org/licenses/${license}.html`,
  ];
}

function readLicenceParagraphs(directory: string): string[] {
  return readdirSync(directory)
    .filter((file) => LICENCE_FILE_PATTERN.test(file))
    .flatMap((file) => readFileSync(path.join(directory, file), 'utf8').split(/\n\s*\n/))
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}|^#+/gm, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function generateLicences(): void {
  const licencesByName = new Map<string, { licence: string; texts: string[] }>();
  for (const directory of listPackageDirectories()) {
    const manifest = readJson<Manifest>(path.join(directory, 'package.json'));
    const texts = readLicenceParagraphs(directory);
    licencesByName.set(manifest.name, {
      licence: manifest.license,
      texts: texts.length > 0 ? texts : describeLicence(manifest),
    });
  }
  const entries = [...licencesByName].sort(([a], [b]) => a.localeCompare(b, 'en'));
  // Most licences share most paragraphs, so each paragraph is stored once.
  const paragraphs = [...new Set(entries.flatMap(([, { texts }]) => texts))];
  const packages = entries.map(([name, { licence, texts }]) => ({
    name,
    licence,
    paragraphIndexes: texts.map((text) => paragraphs.indexOf(text)),
  }));
  writeFileSync(OUTPUT_FILE, JSON.stringify({ packages, paragraphs }));
  execFileSync('npx', ['prettier', '--write', OUTPUT_FILE], { cwd: ROOT_DIRECTORY });
  console.log(`Wrote ${packages.length} packages to ${OUTPUT_FILE}`);
}

generateLicences();
