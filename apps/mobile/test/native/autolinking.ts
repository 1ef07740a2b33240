import { runCommand } from './run-expo';

export async function runAutolinking(command: string, platform: string) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runCommand('expo-modules-autolinking', args));
}

/** The directory of each Gradle project that the Android app links. */
export async function listAndroidProjectDirectories(): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking('resolve', 'android'),
    runAutolinking('react-native-config', 'android'),
  ]);
  type Project = { sourceDir: string };
  const projects: Project[] = [
    ...modules.flatMap((module: { projects: Project[] }) => module.projects),
    ...Object.values<{ platforms: { android: Project } }>(dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  return projects.map(({ sourceDir }) => sourceDir);
}
