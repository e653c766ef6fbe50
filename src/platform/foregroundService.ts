export interface ServiceNotification {
  channelName: string;
  title: string;
  body: string;
}

/** Keeps the Android process and its timers running while the screen is locked. */
export interface ForegroundService {
  /** Requires a visible app and the location permission; Bluetooth too if `usesBluetooth`. */
  startService(
    notification: ServiceNotification,
    options: { usesBluetooth: boolean },
  ): Promise<void>;
  updateNotification(notification: ServiceNotification): Promise<void>;
  stopService(): Promise<void>;
}
