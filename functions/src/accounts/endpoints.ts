import { normalizeEmail } from '../../../src/domain/account';
import {
  deleteAccountRequestSchema,
  sendCodeRequestSchema,
  verifyCodeRequestSchema,
  type VerifyCodeResponse,
} from '../../../src/domain/api/accountRequests';
import { auth } from '../firebaseAdmin';
import { createPublicEndpoint, createUserEndpoint } from '../http/createEndpoint';
import { HttpError } from '../http/HttpError';
import { signInHashKey, smtpUrl } from '../parameters';
import { enforceRateLimit } from './rateLimits';
import { sendCodeMail } from './sendCodeMail';
import { consumeSignInCode, issueSignInCode } from './signInCodes';
import { deleteUserWithData, provisionUser } from './users';

const MAX_SIGN_IN_AGE_MS = 300_000;

/** Never looks the address up, so neither the response nor its timing reveals an account. */
export const sendSignInCode = createPublicEndpoint(
  { inputSchema: sendCodeRequestSchema, runtimeOptions: { secrets: [signInHashKey, smtpUrl] } },
  async ({ input, callerNetwork }) => {
    const email = normalizeEmail(input.email);
    await enforceRateLimit('hourlyCodesPerNetwork', callerNetwork);
    await enforceRateLimit('hourlyCodesPerEmail', email);
    await enforceRateLimit('dailyCodesPerEmail', email);
    await sendCodeMail(email, await issueSignInCode(email), input.language);
    return {};
  },
);

export const verifySignInCode = createPublicEndpoint(
  { inputSchema: verifyCodeRequestSchema, runtimeOptions: { secrets: [signInHashKey] } },
  async ({ input, callerNetwork }): Promise<VerifyCodeResponse> => {
    const email = normalizeEmail(input.email);
    await enforceRateLimit('hourlyAttemptsPerNetwork', callerNetwork);
    await consumeSignInCode(email, input.code);
    const { user, isNewUser } = await provisionUser(email);
    return { customToken: await auth.createCustomToken(user.uid), isNewUser };
  },
);

export const deleteAccount = createUserEndpoint(
  { inputSchema: deleteAccountRequestSchema, runtimeOptions: { timeoutSeconds: 1800 } },
  async ({ userId, signInTimeMs }) => {
    if (Date.now() - signInTimeMs > MAX_SIGN_IN_AGE_MS) {
      throw new HttpError(
        'recentSignInRequired',
        `auth_time is older than ${MAX_SIGN_IN_AGE_MS} ms`,
      );
    }
    await deleteUserWithData(userId);
    return {};
  },
);
