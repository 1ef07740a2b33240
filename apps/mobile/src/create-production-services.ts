import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '../package.json';
import { createApiClient } from './api/api-client';
import { alertService } from './platform/adapters/alerts/alert-service';
import { backgroundTask } from './platform/adapters/alerts/background-task';
import { liveStatus } from './platform/adapters/alerts/live-status';
import { billingService } from './platform/adapters/billing-service';
import { systemClock } from './platform/adapters/clock';
import { device } from './platform/adapters/device';
import { fileSharing } from './platform/adapters/file-sharing';
import { healthSource } from './platform/adapters/health-source';
import { imageCapture } from './platform/adapters/image-capture';
import { openJournalDatabase } from './platform/adapters/journal-database/open-journal-database';
import { locationSource } from './platform/adapters/location-source';
import { networkMonitor } from './platform/adapters/network-monitor';
import { secureStorage } from './platform/adapters/secure-storage';
import { TimePicker } from './platform/adapters/time-picker/TimePicker';
import { voiceAssistant } from './platform/adapters/widgets/voice-assistant';
import { widgetHost } from './platform/adapters/widgets/widget-host';
import { readBuildSettings } from './platform/build-settings';
import type { Services } from './platform/services';

export function createProductionServices(): Services {
  const { apiUrl, ...links } = readBuildSettings();
  return {
    alerts: alertService,
    api: createApiClient(apiUrl),
    appInfo: { version, ...links },
    backgroundTask,
    billing: billingService,
    clock: systemClock,
    device,
    files: fileSharing,
    health: healthSource,
    imageCapture,
    keyValueStorage: AsyncStorage,
    liveStatus,
    location: locationSource,
    network: networkMonitor,
    openSqlite: openJournalDatabase,
    secureStorage,
    TimePicker,
    voice: voiceAssistant,
    widgets: widgetHost,
  };
}
