import { randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '../../../src/domain/account';
import { firestore } from '../firebaseAdmin';
import { HttpError } from '../http/HttpError';
import { createKeyedHash } from './createKeyedHash';

const MAX_ATTEMPT_COUNT = 5;

interface StoredCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

function getCodeDocument(email: string): DocumentReference {
  return firestore.collection('signInCodes').doc(createKeyedHash(email));
}

/** Returns a new code, which replaces the previous code of `email`. */
export async function issueSignInCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const storedCode: StoredCode = {
    codeHash: createKeyedHash(email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + SIGN_IN_CODE_LIFETIME_MIN * 60_000),
  };
  await getCodeDocument(email).set(storedCode);
  return code;
}

/** Resolves for at most one call per issued code. */
export async function consumeSignInCode(email: string, code: string): Promise<void> {
  const document = getCodeDocument(email);
  const codeHash = Buffer.from(createKeyedHash(email, code));
  const isConsumed = await firestore.runTransaction(async transaction => {
    const storedCode = (await transaction.get(document)).data() as StoredCode | undefined;
    if (storedCode === undefined || storedCode.expiresAt.toMillis() <= Date.now()) {
      throw new HttpError('expiredCode', 'email has no unexpired, unused code');
    }
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new HttpError('tooManyAttempts', `a code allows ${MAX_ATTEMPT_COUNT} attempts`);
    }
    if (timingSafeEqual(codeHash, Buffer.from(storedCode.codeHash))) {
      transaction.delete(document);
      return true;
    }
    // Throwing inside the transaction would roll this update back.
    transaction.update(document, { attemptCount: storedCode.attemptCount + 1 });
    return false;
  });
  if (!isConsumed) {
    throw new HttpError('wrongCode', 'code does not match the issued code');
  }
}
