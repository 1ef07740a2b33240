import type { AppContext } from '../app-context';

export async function loadAiConsent(_app: AppContext): Promise<void> {}
