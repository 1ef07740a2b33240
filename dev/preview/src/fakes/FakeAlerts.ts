import type { AlertType } from '@catkin/core/settings';
import type {
  AlertContent,
  AlertPermission,
  AlertService,
} from '@catkin/mobile/src/platform/alert-service';
import type { Clock } from '@catkin/mobile/src/platform/device';
import { createStore } from 'zustand/vanilla';

export interface FakeAlert extends AlertContent {
  type: AlertType;
  atMs: number;
}

export interface FakeAlertsState {
  permission: AlertPermission;
  /** The user's answer to the system's prompt. */
  promptResult: AlertPermission;
  /** An alert counts as delivered once the clock reaches its `atMs`. */
  alerts: FakeAlert[];
  /** A tap that no listener has received. Preset it to launch the app from an alert. */
  unhandledTap: AlertType | null;
}

export function createFakeAlerts(clock: Clock) {
  const state = createStore<FakeAlertsState>(() => ({
    permission: 'granted',
    promptResult: 'granted',
    alerts: [],
    unhandledTap: null,
  }));
  const isPending = ({ atMs }: FakeAlert) => atMs > clock.getNowMs();

  function excludePending(type: AlertType, localDate?: string): FakeAlert[] {
    const isMatch = (alert: FakeAlert) =>
      alert.type === type && (localDate === undefined || alert.localDate === localDate);
    return state.getState().alerts.filter((alert) => !(isPending(alert) && isMatch(alert)));
  }

  const service: AlertService = {
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = state.getState();
      if (permission === 'requestable') state.setState({ permission: promptResult });
      return state.getState().permission;
    },
    async schedule(type, at, content) {
      const alert = { ...content, type, atMs: at.getTime() };
      state.setState({ alerts: [...excludePending(type, content.localDate), alert] });
    },
    cancel: async (type, localDate) => state.setState({ alerts: excludePending(type, localDate) }),
    clear: async () => state.setState({ alerts: [] }),
    subscribeToTaps(listener) {
      function reportTap({ unhandledTap }: FakeAlertsState) {
        if (!unhandledTap) return;
        state.setState({ unhandledTap: null });
        listener(unhandledTap);
      }
      reportTap(state.getState());
      return state.subscribe(reportTap);
    },
  };

  return {
    ...service,
    state,
    listPending: () => state.getState().alerts.filter(isPending),
    listDelivered: () => state.getState().alerts.filter((alert) => !isPending(alert)),
    tapAlert: (type: AlertType) => state.setState({ unhandledTap: type }),
  };
}
