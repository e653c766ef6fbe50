import { useEffect, useState } from 'react';
import type { CancelTimer } from '../platform/clock';
import type { PhoneFix } from '../platform/locationClient';
import type { PermissionState } from '../platform/permissionClient';
import { useAppServices } from './useAppServices';

const MAX_FIX_AGE_MS = 10_000;

export interface PhonePosition {
  /** Null without a recent fix. */
  fix: PhoneFix | null;
  /** Null until the first check has finished. */
  accessState: PermissionState | null;
  /** Shows the system prompt, or the system settings when a prompt cannot grant the access. */
  requestAccess(): Promise<void>;
}

export function usePhonePosition(): PhonePosition {
  const { clock, device, locationClient, permissionClient } = useAppServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const [isServiceOff, setIsServiceOff] = useState(false);
  const [fix, setFix] = useState<PhoneFix | null>(null);
  const [isForeground, setIsForeground] = useState(true);
  const accessState = isServiceOff ? 'servicesOff' : permission;

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      const state = await permissionClient.checkPermission('location');
      // Android reports `blocked` from a request only.
      setPermission(previous => (previous === 'blocked' && state === 'denied' ? previous : state));
    }
    checkPermission();
    return device.watchForeground(checkPermission);
  }, [device, permissionClient]);

  useEffect(() => device.watchForeground(setIsForeground), [device]);

  useEffect(() => {
    // On iOS, a watch keeps the app and the GPS running in the background.
    if (permission !== 'granted' || !isForeground) {
      return;
    }
    let cancelExpiry: CancelTimer | undefined;
    const stopWatching = locationClient.watchLocation(
      newFix => {
        cancelExpiry?.();
        cancelExpiry = clock.startTimeout(() => setFix(null), MAX_FIX_AGE_MS);
        setIsServiceOff(false);
        setFix(newFix);
      },
      failure => {
        setIsServiceOff(failure === 'servicesOff');
        setFix(null);
      },
    );
    return () => {
      stopWatching();
      cancelExpiry?.();
      setFix(null);
    };
  }, [clock, isForeground, locationClient, permission]);

  async function requestAccess(): Promise<void> {
    if (accessState === 'denied') {
      setPermission(await permissionClient.requestPermission('location'));
    } else {
      await permissionClient.openSettings(accessState === 'servicesOff' ? 'location' : 'app');
    }
  }

  return { fix: accessState === 'granted' ? fix : null, accessState, requestAccess };
}
