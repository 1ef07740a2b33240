import type { AppContext } from '../app-context';

export async function updateLiveStatus(_app: AppContext): Promise<void> {}
