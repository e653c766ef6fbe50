import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import type { Lot, Session } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useRecorderState } from '../../hooks/useRecorder';
import { useRepositoryValue } from '../../hooks/useRecords';
import { evaluateAccess, type Access } from './accessProblems';
import { findPreferredPairing } from './connectionModel';

export function useAccess(): Access {
  const { accessMonitor } = useAccountServices().recording;
  useEffect(() => accessMonitor.startMonitoring(), [accessMonitor]);
  return evaluateAccess(useStore(accessMonitor.store));
}

export function useActiveSession(): Session | undefined {
  const recording = useRecorderState(state => state.recording);
  return useRepositoryValue(repository =>
    recording ? repository.getRecord('sessions', recording.sessionId) : undefined,
  );
}

/** Connects to the preferred machine once, as soon as `access` allows it. */
export function useAutomaticConnection(lot: Lot, access: Access): void {
  const { storage, recording } = useAccountServices();
  const activeSession = useActiveSession();
  const hasAttemptedRef = useRef(false);
  const { isPhoneGpsAvailable, areReceiversAvailable } = access;

  const connectPreferredMachine = useEffectEvent(() => {
    const { connection } = recording;
    const pairing = findPreferredPairing(
      connection.listPairings(),
      storage.repository,
      lot,
      activeSession,
    );
    const isAvailable = pairing?.peripheral ? areReceiversAvailable : isPhoneGpsAvailable;
    if (pairing && isAvailable && !hasAttemptedRef.current) {
      hasAttemptedRef.current = true;
      if (connection.store.getState().status === 'disconnected') {
        connection.connectMachine(pairing.peripheral, pairing.machineId);
      }
    }
  });

  useEffect(() => connectPreferredMachine(), [isPhoneGpsAvailable, areReceiversAvailable]);
}
