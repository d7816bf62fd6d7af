import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumValues } from '@/domain/numbers';

import { findBundleViolations, formatMegabytes, type BundleReport } from './nativeBundleRules';

const EXPORT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'] as const;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles>;
}

function readJsonFile<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function getFileSize(relativePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, relativePath)).size;
}

function readBundleReport({ bundle, assets }: PlatformFiles): BundleReport {
  const assetPaths = new Set(assets.map((asset) => asset.path));
  return {
    bytecodeBytes: getFileSize(bundle),
    assetBytes: sumValues([...assetPaths].map(getFileSize)),
    sourcePaths: readJsonFile<{ sources: string[] }>(`${bundle}.map`).sources,
  };
}

const { fileMetadata } = readJsonFile<ExportMetadata>('metadata.json');

for (const platform of PLATFORMS) {
  const report = readBundleReport(fileMetadata[platform]);
  const bytecodeSize = formatMegabytes(report.bytecodeBytes);
  const totalSize = formatMegabytes(report.bytecodeBytes + report.assetBytes);
  console.log(`${platform}: ${bytecodeSize} of bytecode, ${totalSize} with assets`);
  for (const violation of findBundleViolations(report)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
