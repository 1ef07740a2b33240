import { createFakeHealth } from '@catkin/mobile/test/FakeHealth';

import { createFakeAlerts } from './FakeAlerts';
import { createFakeBackgroundTask } from './FakeBackgroundTask';
import { createFakeBilling } from './FakeBilling';
import { createFakeClock } from './FakeClock';
import { createFakeDevice } from './FakeDevice';
import { createFakeDisk } from './FakeDisk';
import { createFakeFileSharing } from './FakeFileSharing';
import { createFakeImageCapture } from './FakeImageCapture';
import { createFakeLiveStatus } from './FakeLiveStatus';
import { createFakeLocation } from './FakeLocation';
import { createFakeNetwork } from './FakeNetwork';
import { createFakeSecureStorage } from './FakeSecureStorage';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeVoice } from './FakeVoice';
import { createFakeWidgets } from './FakeWidgets';

/**
 * The fakes that the preview and the jest tests share, keyed as in `Services`. A fake keeps its
 * settings and records in a `state` store of JSON values, which the preview persists.
 */
export function createFakes() {
  const clock = createFakeClock();
  return {
    alerts: createFakeAlerts(clock),
    appInfo: {
      version: '1.0.0',
      supportEmail: 'support@catkin.example',
      termsUrl: 'https://catkin.example/terms',
      privacyUrl: 'https://catkin.example/privacy',
    },
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(clock),
    clock,
    device: createFakeDevice(),
    disk: createFakeDisk(),
    files: createFakeFileSharing(),
    health: createFakeHealth(),
    imageCapture: createFakeImageCapture(),
    liveStatus: createFakeLiveStatus(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(),
    TimePicker: FakeTimePicker,
    voice: createFakeVoice(clock),
    widgets: createFakeWidgets(clock),
  };
}

export type Fakes = ReturnType<typeof createFakes>;
