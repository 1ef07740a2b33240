import { MINUTE_MS } from '@catkin/core/dates';
import { AppState } from 'react-native';

import { watchAiAccess } from '../ai/watch-ai-access';
import type { AppContext } from '../app-context';
import { watchEntitlement } from '../billing/entitlement';
import { refreshConditions } from '../conditions/refresh-conditions';
import { getToday } from '../current-state';
import { updateRenderedTime } from './rendered-time';
import { synchronizeApp, updateSurfaces } from './synchronize-app';

/** Changes within this delay share one update, which keeps it out of a tap's own frame. */
const SURFACE_UPDATE_DELAY_MS = 250;

type Unsubscribe = () => void;

function watchClock(app: AppContext): Unsubscribe {
  let today = getToday(app);
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    timer = setTimeout(handleTick, MINUTE_MS - (app.clock.getNowMs() % MINUTE_MS));
  }

  function handleTick() {
    scheduleTick();
    if (AppState.currentState === 'background') return;
    updateRenderedTime(app);
    if (getToday(app) === today) {
      void refreshConditions(app, 'timer');
    } else {
      today = getToday(app);
      void synchronizeApp(app, 'foreground');
    }
  }

  scheduleTick();
  return () => clearTimeout(timer);
}

function watchNetwork(app: AppContext): Unsubscribe {
  return app.network.subscribe((isOnline) => {
    const wasOnline = app.stores.runtime.getState().isOnline;
    app.stores.runtime.setState({ isOnline });
    if (isOnline && !wasOnline) void refreshConditions(app);
  });
}

function watchStores(app: AppContext): Unsubscribe {
  const { settings, conditions, journal } = app.stores;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSurfaceUpdate() {
    clearTimeout(timer);
    timer = setTimeout(() => void updateSurfaces(app), SURFACE_UPDATE_DELAY_MS);
  }

  const unsubscribers = [
    settings.subscribe(scheduleSurfaceUpdate),
    journal.subscribe(scheduleSurfaceUpdate),
    conditions.subscribe((state, previous) => {
      if (state.cache !== previous.cache) scheduleSurfaceUpdate();
    }),
  ];
  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

function watchForeground(app: AppContext): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void synchronizeApp(app, 'foreground');
    // Timers stop in the background, so a scheduled update might not run.
    if (state === 'background') void updateSurfaces(app);
  });
  return () => subscription.remove();
}

/** Keeps the app current while its screens are mounted. Returns the function that stops it. */
export function startApp(app: AppContext): Unsubscribe {
  const unsubscribers = [
    watchClock,
    watchNetwork,
    watchStores,
    watchForeground,
    watchEntitlement,
    watchAiAccess,
  ].map((watch) => watch(app));
  // iOS can connect the app's scene, and so mount its screens, while it is in the background.
  void synchronizeApp(app, AppState.currentState === 'background' ? 'background' : 'foreground');
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
