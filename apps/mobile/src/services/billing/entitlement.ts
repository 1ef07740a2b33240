import type { AppContext } from '../app-context';

export async function refreshEntitlement(_app: AppContext): Promise<void> {}
