// Exports the production bundles, fails when one holds dev or test code, and prints their sizes.
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { z } from 'zod';

import { printResults } from '../bench/measure';
import { runExpoExport } from '../expo-export';
import { findDevelopmentSources } from './development-sources';

const PLATFORMS = ['ios', 'android'] as const;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

const exampleSettings = await readFile('apps/mobile/.env.example', 'utf8');
const outputDirectory = await mkdtemp(join(tmpdir(), 'catkin-bundles-'));

async function readJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));
}

async function measureSizeMb(paths: string[]): Promise<number> {
  const stats = await Promise.all(
    [...new Set(paths)].map((path) => stat(join(outputDirectory, path))),
  );
  return stats.reduce((total, { size }) => total + size, 0) / 1e6;
}

async function checkPlatform(
  platform: string,
  { bundle, assets }: z.infer<typeof platformFilesSchema>,
): Promise<void> {
  const { sources } = sourceMapSchema.parse(await readJson(`${bundle}.map`));
  for (const source of findDevelopmentSources(sources)) {
    console.error(`The ${platform} bundle contains development code: ${source}`);
    process.exitCode = 1;
  }
  const bytecodeMb = await measureSizeMb([bundle]);
  const assetsMb = await measureSizeMb(assets.map((asset) => asset.path));
  printResults(`Export for ${platform} (${sources.length} sources)`, [
    { name: 'Bytecode', value: bytecodeMb, unit: 'MB' },
    { name: 'Assets', value: assetsMb, unit: 'MB' },
    { name: 'Total', value: bytecodeMb + assetsMb, target: 9, unit: 'MB' },
  ]);
}

try {
  await runExpoExport({
    projectDirectory: 'apps/mobile',
    outputDirectory,
    args: ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
    env: z.record(z.string(), z.string()).parse(parseEnv(exampleSettings)),
  });
  const { fileMetadata } = metadataSchema.parse(await readJson('metadata.json'));
  for (const platform of PLATFORMS) await checkPlatform(platform, fileMetadata[platform]);
} finally {
  await rm(outputDirectory, { recursive: true });
}
