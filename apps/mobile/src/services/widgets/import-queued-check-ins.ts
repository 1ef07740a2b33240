import type { AppContext } from '../app-context';

export async function importQueuedCheckIns(_app: AppContext): Promise<void> {}
