import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/use-app';
import { loadApp } from '../../services/lifecycle/load-app';
import { startApp } from '../../services/lifecycle/start-app';
import { MeasuredRoot } from './MeasuredRoot';
import { ThemeRoot } from './ThemeRoot';
import { UnreadableSettingsScreen } from './UnreadableSettingsScreen';

const FONTS = { WorkSans_400Regular, WorkSans_600SemiBold, WorkSans_700Bold, ...Ionicons.font };

/** Holds the splash screen until fonts, settings and cached conditions are in memory. */
export function AppRoot({ children }: { children: ReactNode }) {
  const app = useApp();
  const loadStatus = useStore(app.stores.runtime, (state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isVisible = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';
  const isRunning = isVisible && loadStatus === 'ready';
  // Deferred, so that synchronization starts after the first screen is on display.
  const hasPainted = useDeferredValue(isRunning);

  useEffect(() => {
    void loadApp(app);
  }, [app]);

  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);

  useEffect(() => (hasPainted ? startApp(app) : undefined), [app, hasPainted]);

  if (!isVisible) return null;
  return (
    <ThemeRoot>
      <MeasuredRoot>{isRunning ? children : <UnreadableSettingsScreen />}</MeasuredRoot>
    </ThemeRoot>
  );
}
