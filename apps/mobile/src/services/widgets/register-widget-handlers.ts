import type { AppContext } from '../app-context';

/** Registers the handlers that the system can call without mounting a screen. */
export function registerWidgetHandlers(_app: AppContext): void {}
