import { render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { PropsWithChildren, ReactElement } from 'react';

import { ThemeRoot } from '../src/components/shell/ThemeRoot';
import { AppProvider } from '../src/hooks/use-app';
import { RootMetricsProvider, type RootMetrics } from '../src/hooks/use-layout';
import type { AppContext } from '../src/services/app-context';

const PHONE_METRICS: RootMetrics = { width: 390, height: 844, fontScale: 1 };

function createWrapper(app: AppContext, metrics: RootMetrics) {
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProvider value={app}>
        <ThemeRoot>
          <RootMetricsProvider value={metrics}>{children}</RootMetricsProvider>
        </ThemeRoot>
      </AppProvider>
    );
  };
}

export function renderComponent(app: AppContext, element: ReactElement, metrics = PHONE_METRICS) {
  return render(element, { wrapper: createWrapper(app, metrics) });
}

/** Renders the app's real routes at `initialUrl`. It does not call `startApp`. */
export function renderRoute(app: AppContext, initialUrl: string, metrics = PHONE_METRICS) {
  return renderRouter(path.join(__dirname, '../app'), {
    initialUrl,
    wrapper: createWrapper(app, metrics),
  });
}
