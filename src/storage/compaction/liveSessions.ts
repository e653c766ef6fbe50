import type { Session } from '../../domain/records';
import type { CancelTimer, Clock } from '../../platform/clock';
import type { SampleStore, SampleWriter } from '../samples/types';
import type { LotReference, LotRegistry } from './lotRegistry';

const PUBLISH_DELAY_MS = 200;

/** Holds the lot of each session that this device records open, and passes it the new samples. */
export interface LiveSessions {
  openWriter(session: Session): SampleWriter;
  closeSession(sessionId: string): void;
  closeAllSessions(): void;
}

interface LiveSession {
  reference: LotReference;
  cancelPublish: CancelTimer | null;
}

export function createLiveSessions(
  registry: LotRegistry,
  sampleStore: SampleStore,
  clock: Clock,
): LiveSessions {
  const sessionsById = new Map<string, LiveSession>();

  function schedulePublish(sessionId: string): void {
    const session = sessionsById.get(sessionId);
    if (session !== undefined) {
      session.cancelPublish ??= clock.startTimeout(() => {
        session.cancelPublish = null;
        session.reference.model.notifySamples(sessionId);
      }, PUBLISH_DELAY_MS);
    }
  }

  return {
    openWriter({ id, lotId }) {
      const writer = sampleStore.openWriter(id);
      if (!sessionsById.has(id)) {
        sessionsById.set(id, { reference: registry.acquireLot(lotId), cancelPublish: null });
      }
      return {
        appendSample(sample) {
          writer.appendSample(sample);
          schedulePublish(id);
        },
        flushSamples: writer.flushSamples,
      };
    },
    closeSession(sessionId) {
      const session = sessionsById.get(sessionId);
      if (session !== undefined) {
        const { model, releaseLot } = session.reference;
        sessionsById.delete(sessionId);
        session.cancelPublish?.();
        model.loadSnapshot().then(releaseLot, releaseLot);
      }
    },
    closeAllSessions() {
      sessionsById.forEach(session => session.cancelPublish?.());
      sessionsById.clear();
    },
  };
}
