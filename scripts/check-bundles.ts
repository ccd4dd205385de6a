/** Checks the output of `npm run build:bundles`: no phone bundle may contain development code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUILD_DIRECTORY = 'build';
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e|benchmarks|scripts)\//;

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(BUILD_DIRECTORY, fileName), 'utf8')) as Content;
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/registerApp/.test(source))) {
    throw new Error(`${platform} source map does not list src/registerApp by its relative path`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const megabytes = statSync(path.join(BUILD_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}
