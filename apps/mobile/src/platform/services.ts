import type { ApiClient } from '../api/api-client';
import type { AlertService } from './alert-service';
import type { BackgroundTask } from './background-task';
import type { BillingService } from './billing-service';
import type { AppInfo, Clock, Device, NetworkMonitor } from './device';
import type { FileSharing } from './file-sharing';
import type { HealthSource } from './health-source';
import type { ImageCapture } from './image-capture';
import type { LiveStatus } from './live-status';
import type { LocationSource } from './location-source';
import type { KeyValueStorage, SecureStorage, SqliteConnection } from './storage';
import type { TimePickerComponent } from './time-picker';
import type { VoiceAssistant } from './voice-assistant';
import type { WidgetHost } from './widget-host';

/** Everything outside the app's own code. An entry point hands these to `registerApp`. */
export interface Services {
  alerts: AlertService;
  api: ApiClient;
  appInfo: AppInfo;
  backgroundTask: BackgroundTask;
  billing: BillingService;
  clock: Clock;
  device: Device;
  files: FileSharing;
  health: HealthSource;
  imageCapture: ImageCapture;
  keyValueStorage: KeyValueStorage;
  liveStatus: LiveStatus;
  location: LocationSource;
  network: NetworkMonitor;
  openSqlite: () => Promise<SqliteConnection>;
  secureStorage: SecureStorage;
  TimePicker: TimePickerComponent;
  voice: VoiceAssistant;
  widgets: WidgetHost;
}
