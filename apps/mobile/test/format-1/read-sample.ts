import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The samples beside this file are what format 1 stores. Never edit or regenerate them. */
export function readFormat1Sample(fileName: string): string {
  return readFileSync(path.join(__dirname, fileName), 'utf8');
}
