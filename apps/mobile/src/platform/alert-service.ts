import type { AlertType } from '@catkin/core/settings';

export interface AlertService {
  requestPermission(): Promise<boolean>;
  schedule(type: AlertType, at: Date, content: { title: string; body: string }): Promise<void>;
  cancel(type: AlertType): Promise<void>;
}
