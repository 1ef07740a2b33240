import { createContext, use } from 'react';

import type { AppContext } from '../services/app-context';

export const AppProvider = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = use(AppProvider);
  if (!app) throw new Error('useApp requires an AppProvider ancestor');
  return app;
}
