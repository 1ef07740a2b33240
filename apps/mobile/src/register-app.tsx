import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { AppRoot } from './components/shell/AppRoot';
import { AppProvider } from './hooks/use-app';
import type { Services } from './platform/services';
import { createAppContext } from './services/app-context';
import { synchronizeApp } from './services/lifecycle/synchronize-app';
import { registerWidgetHandlers } from './services/widgets/register-widget-handlers';

/** The only injection point. `Wrapper` surrounds the app and can call `useApp`. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const app = createAppContext(services);
  app.backgroundTask.register(() => synchronizeApp(app, 'background'));
  registerWidgetHandlers(app);

  const routes = require.context('../app', true, /\.tsx?$/);
  void preventAutoHideAsync();
  registerRootComponent(function Catkin() {
    return (
      <AppProvider value={app}>
        <Wrapper>
          <AppRoot>
            <ExpoRoot context={routes} />
          </AppRoot>
        </Wrapper>
      </AppProvider>
    );
  });
}
