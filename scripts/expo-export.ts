import { execa } from 'execa';

interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  args: string[];
  env: Record<string, string>;
}

/** Runs `expo export` without network access. Rejects with Expo's output when it fails. */
export async function runExpoExport({
  projectDirectory,
  outputDirectory,
  args,
  env,
}: ExportOptions): Promise<void> {
  await execa('expo', ['export', '--output-dir', outputDirectory, ...args], {
    cwd: projectDirectory,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  });
}
