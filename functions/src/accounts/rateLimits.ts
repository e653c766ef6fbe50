import { firestore } from '../firebaseAdmin';
import { HttpError } from '../http/HttpError';
import { createKeyedHash } from './createKeyedHash';

const HOUR_MS = 3_600_000;

// The limits per network leave room for a crew behind one address.
const RATE_LIMITS = {
  hourlyCodesPerEmail: { maxRequestCount: 5, windowMs: HOUR_MS },
  dailyCodesPerEmail: { maxRequestCount: 15, windowMs: 24 * HOUR_MS },
  hourlyCodesPerNetwork: { maxRequestCount: 30, windowMs: HOUR_MS },
  hourlyAttemptsPerNetwork: { maxRequestCount: 60, windowMs: HOUR_MS },
};

/** Counts one request of `subject` in a sliding window, or throws `rateLimited`. */
export function enforceRateLimit(
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxRequestCount, windowMs } = RATE_LIMITS[limitName];
  const document = firestore.collection('rateLimits').doc(createKeyedHash(limitName, subject));
  return firestore.runTransaction(async transaction => {
    const storedTimesMs: number[] = (await transaction.get(document)).get('requestTimesMs') ?? [];
    const nowMs = Date.now();
    const recentTimesMs = storedTimesMs.filter(timeMs => timeMs > nowMs - windowMs);
    if (recentTimesMs.length >= maxRequestCount) {
      throw new HttpError('rateLimited', `${limitName} is limited to ${maxRequestCount}`);
    }
    transaction.set(document, {
      requestTimesMs: [...recentTimesMs, nowMs],
      expiresAt: new Date(nowMs + windowMs),
    });
  });
}
