import type { AppContext } from '../app-context';

export async function refreshHealthDays(_app: AppContext): Promise<void> {}
