import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { createContext, runInContext } from 'node:vm';

import { IOS_WIDGETS } from '../src/widgets/widget-definitions';
import { EXAMPLE_ENVIRONMENT, PROJECT_DIRECTORY } from './example-environment';

/** Metro builds the runtime, which takes long on a cold cache. */
export const RUNTIME_BUILD_TIMEOUT_MS = 300_000;

const SCRIPTS_DIRECTORY = join(dirname(require.resolve('expo-widgets/package.json')), 'scripts');

/** Runs a script of the widget extension's Xcode build phase, and returns the file it writes. */
async function runBuildScript(scriptName: string, config?: object): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'catkin-widgets-'));
  const outputPath = join(directory, 'output');
  const configPath = join(directory, 'config.json');
  try {
    await writeFile(configPath, JSON.stringify(config ?? {}));
    const scriptPath = join(SCRIPTS_DIRECTORY, scriptName);
    await promisify(execFile)(
      process.execPath,
      [scriptPath, PROJECT_DIRECTORY, 'ios', outputPath, configPath],
      { env: { ...EXAMPLE_ENVIRONMENT, NODE_ENV: 'production' } },
    );
    return await readFile(outputPath, 'utf8');
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** The serialized layouts and initial props that a build embeds, by widget name. */
export async function buildEmbeddedWidgets() {
  const widgets = IOS_WIDGETS.map(({ name, ios }) => ({ name, initialLayout: ios.initialLayout }));
  const registry = await runBuildScript('build-layout-registry.mjs', { widgets });
  return JSON.parse(registry).widgets as Record<string, { layout: string; initialProps: object }>;
}

/** The JavaScript that the widget extension runs, in a context without Node's globals. */
export async function buildWidgetRuntime() {
  const context = createContext({});
  runInContext(await runBuildScript('build-bundle.mjs'), context);

  function callRuntime(functionName: string, layout: string, props: object, environment: object) {
    const call = `${functionName}(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
    const code = `globalThis.__expoWidgetLayout = (${layout}); JSON.stringify(${call} ?? null)`;
    return JSON.parse(runInContext(code, context));
  }

  return {
    setNow: (instantMs: number) => void runInContext(`Date.now = () => ${instantMs}`, context),
    render: (layout: string, props: object, environment: object): unknown =>
      callRuntime('__expoWidgetRender', layout, props, environment),
    /** Returns the props that the button with `environment.target` merges into its entry. */
    press: (layout: string, props: object, environment: object): object | null =>
      callRuntime('__expoWidgetHandlePress', layout, props, environment),
  };
}
