// Exports the iOS and Android bundles, and fails if they are too large or hold development code.
import { sumBy, uniq } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLATFORMS = ['ios', 'android'] as const;
// A source map names each module by its path from ROOT_DIRECTORY, with a leading slash.
const DEVELOPMENT_MODULE_PATTERN = /^\/(server\/)?(dev|test|e2e)\/|^\/(app|src)\/.*__tests__\//;
const REQUIRED_MODULE = '/src/create-app.tsx';
const MAX_BUNDLE_MEGABYTES = 6;
const MAX_ASSET_MEGABYTES = 3;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function checkTotalSize(label: string, filePaths: string[], maxMegabytes: number): void {
  const megabytes = sumBy(filePaths, (filePath) => statSync(filePath).size) / 1_000_000;
  const summary = `${label}: ${megabytes.toFixed(2)} MB; the maximum is ${maxMegabytes} MB`;
  if (megabytes > maxMegabytes) throw new Error(summary);
  console.log(summary);
}

function exportBundles(outputDirectory: string, cacheDirectory: string): void {
  const options = ['--output-dir', outputDirectory, '--source-maps'];
  for (const platform of PLATFORMS) options.push('--platform', platform);
  // The Hermes compiler has no binary for Arm Linux.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://palier.example',
      // Metro caches the inlined EXPO_PUBLIC_API_URL under TMPDIR. A release must not reuse it.
      TMPDIR: cacheDirectory,
      TEMP: cacheDirectory,
    },
  });
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  if (!sources.includes(REQUIRED_MODULE)) {
    throw new Error(`${sourceMapPath} lacks ${REQUIRED_MODULE}; its path format may have changed`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`);
  }
}

function checkBundle(outputDirectory: string, platform: Platform): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  const assetPaths = uniq(assets.map((asset) => path.join(outputDirectory, asset.path)));

  checkSourceMap(`${bundlePath}.map`);
  checkTotalSize(`${platform} bundle`, [bundlePath], MAX_BUNDLE_MEGABYTES);
  checkTotalSize(`${platform} assets`, assetPaths, MAX_ASSET_MEGABYTES);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'palier-bundles-'));
try {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  exportBundles(outputDirectory, temporaryDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
