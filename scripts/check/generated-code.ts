// Regenerates the API code, and fails when that changes a file.
import { globSync, readFileSync } from 'node:fs';

import { execa } from 'execa';

const GENERATED_FILE_PATTERNS = [
  'apps/mobile/src/api/generated/**/*.ts',
  'apps/server/**/*.gen.go',
];

function readGeneratedFiles(): Map<string, string> {
  return new Map(
    globSync(GENERATED_FILE_PATTERNS).map((path) => [path, readFileSync(path, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
await execa('npm', ['run', 'generate:api']);

for (const [path, content] of readGeneratedFiles()) {
  if (previousFiles.get(path) !== content) {
    console.error(`${path} did not match apps/server/openapi.yaml. It is regenerated; commit it.`);
    process.exitCode = 1;
  }
}
