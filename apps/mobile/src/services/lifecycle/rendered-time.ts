import type { AppContext } from '../app-context';

/** Moves the instant that screens render to the clock's current time. */
export function updateRenderedTime(app: AppContext): void {
  app.stores.runtime.setState({ nowMs: app.clock.getNowMs() });
}
