import type { AppContext } from '../app-context';

export async function updateWidgets(_app: AppContext): Promise<void> {}
