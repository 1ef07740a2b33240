import { startStack } from './stack';

/** Playwright runs the returned function as the teardown. */
export default async function setUpStack(): Promise<() => Promise<void>> {
  const stack = await startStack();
  // Workers start later and read this variable when they load the configuration.
  process.env.E2E_BASE_URL = stack.url;
  return stack.stop;
}
