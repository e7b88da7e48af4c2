// Exports the production bundles, and fails if one contains a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
// Expo writes each source as a path from the project root, with a leading slash.
const PRODUCTION_ENTRY = '/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test)\//;

function exportBundles(outputDirectory: string): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const flags = [...platformFlags, '--source-maps', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    cwd: PROJECT_ROOT,
    // The bundles are never run, so any address satisfies the build.
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string, outputDirectory: string): void {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB of Hermes bytecode, ${sources.length} modules, none from dev/ or test/`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hortai-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
