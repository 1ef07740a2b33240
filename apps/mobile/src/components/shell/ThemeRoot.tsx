import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useApp } from '../../hooks/use-app';
import { useSetting } from '../../hooks/use-settings';
import { ColorSchemeProvider } from '../../hooks/use-theme';

export function ThemeRoot({ children }: { children: ReactNode }) {
  const { device } = useApp();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => device.setColorScheme(appearance), [appearance, device]);

  return (
    <ColorSchemeProvider value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeProvider>
  );
}
