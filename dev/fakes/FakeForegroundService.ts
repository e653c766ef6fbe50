import type { ForegroundService, ServiceNotification } from '../../src/platform/foregroundService';

export class FakeForegroundService implements ForegroundService {
  /** Null while the service is stopped. */
  notification: ServiceNotification | null = null;
  usesBluetooth = false;
  startCount = 0;

  async startService(
    notification: ServiceNotification,
    options: { usesBluetooth: boolean },
  ): Promise<void> {
    this.notification = notification;
    this.usesBluetooth = options.usesBluetooth;
    this.startCount++;
  }

  async updateNotification(notification: ServiceNotification): Promise<void> {
    if (this.notification === null) {
      throw new Error('updateNotification requires a running service');
    }
    this.notification = notification;
  }

  async stopService(): Promise<void> {
    this.notification = null;
  }
}
