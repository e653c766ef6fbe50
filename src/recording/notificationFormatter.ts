import type { i18n as I18n } from 'i18next';
import type { ServiceNotification } from '../platform/foregroundService';
import type { PauseReason } from './types';

export type FormatNotification = (
  lotName: string,
  pauseReason: PauseReason | null,
) => ServiceNotification;

export function createNotificationFormatter(i18n: I18n): FormatNotification {
  return (lotName, pauseReason) => ({
    channelName: i18n.t('connection.notification.channel'),
    title: lotName,
    body: i18n.t(`connection.notification.${pauseReason ?? 'recording'}`),
  });
}
