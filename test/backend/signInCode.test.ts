import {
  adminAuth,
  adminFirestore,
  createVerifiedUser,
  generateEmail,
} from '../../dev/backend/emulatorAdmin';
import { readLatestMessage, readSignInCode } from '../../dev/backend/mailbox';
import {
  collectOutcomes,
  createWrongCode,
  generateCallerAddress,
  getOutcome,
  receiveCode,
  sendCode,
  verifyCode,
} from './support/signInCodes';

const codeCollection = adminFirestore.collection('signInCodes');
const rateLimitCollection = adminFirestore.collection('rateLimits');
let email;

beforeEach(async () => {
  email = generateEmail();
  await adminFirestore.recursiveDelete(codeCollection);
  await adminFirestore.recursiveDelete(rateLimitCollection);
});

async function getStoredCode() {
  return (await codeCollection.get()).docs[0];
}

async function backdateRequestsByOneHour() {
  for (const document of (await rateLimitCollection.get()).docs) {
    const requestTimesMs = document.get('requestTimesMs').map(timeMs => timeMs - 3_600_000);
    await document.ref.update({ requestTimesMs });
  }
}

async function verifyConcurrently(code, requestCount) {
  const requests = Array.from({ length: requestCount }, () => verifyCode(email, code));
  return (await Promise.all(requests)).map(getOutcome);
}

describe('sendSignInCode', () => {
  test('sends a six-digit code by SMTP', async () => {
    expect(await receiveCode(email)).toMatch(/^\d{6}$/);
  });

  test.each([
    ['en', 'Subject: Your Rollmap sign-in code'],
    ['de', 'Subject: Ihr Anmeldecode von Rollmap'],
  ])('writes the e-mail in language %s', async (language, expectedSubject) => {
    await sendCode(email, { language });

    expect(readLatestMessage(email)).toContain(expectedSubject);
    expect(readSignInCode(email)).toHaveLength(6);
  });

  test('stores only hashes of the code and the address', async () => {
    await sendCode(email);

    const storedCode = await getStoredCode();
    expect(storedCode.id).toMatch(/^[0-9a-f]{64}$/);
    expect(storedCode.data()).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.anything(),
    });
  });

  test('sets an expiry of five minutes', async () => {
    const startMs = Date.now();
    await sendCode(email);

    const issuedAtMs = (await getStoredCode()).get('expiresAt').toMillis() - 300_000;
    expect(issuedAtMs).toBeGreaterThanOrEqual(startMs);
    expect(issuedAtMs).toBeLessThanOrEqual(Date.now());
  });

  test('responds identically for a registered and an unknown address', async () => {
    const user = await createVerifiedUser();

    expect(await sendCode(user.email)).toEqual(await sendCode(email));
  });

  test('creates no account', async () => {
    await sendCode(email);

    await expect(adminAuth.getUserByEmail(email)).rejects.toHaveProperty(
      'code',
      'auth/user-not-found',
    );
  });

  test.each([
    ['no domain', 'driver'],
    ['no top-level domain', 'driver@example'],
    ['two recipients', 'a@example.com,b@example.com'],
    ['a line break', 'a@example.com\r\nBcc: b@example.com'],
    ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
  ])('refuses an address with %s', async (_description, invalidEmail) => {
    expect(getOutcome(await sendCode(invalidEmail))).toBe('invalidRequest');
  });

  test('reports a recipient that the SMTP server rejects', async () => {
    expect(getOutcome(await sendCode('driver@example.invalid'))).toBe('undeliverableEmail');
  });
});

describe('verifySignInCode', () => {
  test('accepts a code once', async () => {
    const code = await receiveCode(email);

    expect(await collectOutcomes(2, () => verifyCode(email, code))).toEqual([
      'accepted',
      'expiredCode',
    ]);
  });

  test('accepts one of several concurrent requests', async () => {
    const outcomes = await verifyConcurrently(await receiveCode(email), 4);

    expect(outcomes.sort()).toEqual(['accepted', ...Array(3).fill('expiredCode')]);
  });

  test('refuses an expired code that is still stored', async () => {
    const code = await receiveCode(email);
    await (await getStoredCode()).ref.update({ expiresAt: new Date(Date.now() - 1) });

    expect(getOutcome(await verifyCode(email, code))).toBe('expiredCode');
  });

  test('refuses the code of another address', async () => {
    const code = await receiveCode(generateEmail());

    expect(getOutcome(await verifyCode(email, code))).toBe('expiredCode');
  });

  test.each([
    [4, 'accepted'],
    [5, 'tooManyAttempts'],
  ])(
    'after %i wrong attempts, the correct code gives %s',
    async (attemptCount, expectedOutcome) => {
      const code = await receiveCode(email);
      await collectOutcomes(attemptCount, () => verifyCode(email, createWrongCode(code)));

      expect(getOutcome(await verifyCode(email, code))).toBe(expectedOutcome);
    },
  );

  test('counts concurrent wrong attempts', async () => {
    const wrongCode = createWrongCode(await receiveCode(email));
    await collectOutcomes(3, () => verifyCode(email, wrongCode));

    const outcomes = await verifyConcurrently(wrongCode, 4);

    expect(outcomes.sort()).toEqual([
      'tooManyAttempts',
      'tooManyAttempts',
      'wrongCode',
      'wrongCode',
    ]);
  });

  test('responds identically for a registered and an unknown address', async () => {
    const user = await createVerifiedUser();
    const verifyWrongCode = async address =>
      verifyCode(address, createWrongCode(await receiveCode(address)));

    expect(await verifyWrongCode(user.email)).toEqual(await verifyWrongCode(email));
  });
});

describe('rate limits', () => {
  test('an address gets five codes an hour', async () => {
    const outcomes = await collectOutcomes(6, () => sendCode(email));

    expect(outcomes).toEqual([...Array(5).fill('accepted'), 'rateLimited']);
  });

  test('the case of an address does not affect its limit', async () => {
    await collectOutcomes(5, () => sendCode(email));

    expect(getOutcome(await sendCode(email.toUpperCase()))).toBe('rateLimited');
  });

  test('a limited request leaves the latest code valid', async () => {
    await collectOutcomes(6, () => sendCode(email));

    expect(getOutcome(await verifyCode(email, readSignInCode(email)))).toBe('accepted');
  });

  test('an address gets 15 codes a day', async () => {
    const callerAddress = generateCallerAddress();

    const outcomes = await collectOutcomes(16, async () => {
      await backdateRequestsByOneHour();
      return sendCode(email, { callerAddress });
    });

    expect(outcomes).toEqual([...Array(15).fill('accepted'), 'rateLimited']);
  });

  test('a caller gets 30 codes an hour', async () => {
    const callerAddress = generateCallerAddress();

    const outcomes = await collectOutcomes(31, () => sendCode(generateEmail(), { callerAddress }));

    expect(outcomes).toEqual([...Array(30).fill('accepted'), 'rateLimited']);
  });

  test('a caller gets 60 attempts an hour', async () => {
    const callerAddress = generateCallerAddress();

    const outcomes = await collectOutcomes(61, () =>
      verifyCode(generateEmail(), '000000', callerAddress),
    );

    expect(outcomes).toEqual([...Array(60).fill('expiredCode'), 'rateLimited']);
  });
});
