import { randomBytes } from 'node:crypto';
import { readSignInCode } from '../../../dev/backend/mailbox';
import { callEndpoint } from './testUsers';

/** Returns an address of the documentation range, so that tests do not share a rate limit. */
export function generateCallerAddress() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

function callFromAddress(endpointName, body, callerAddress = generateCallerAddress()) {
  return callEndpoint(endpointName, { body, headers: { 'X-Forwarded-For': callerAddress } });
}

export function sendCode(email, { language = 'en', callerAddress } = {}) {
  return callFromAddress('sendSignInCode', { email, language }, callerAddress);
}

export function verifyCode(email, code, callerAddress?) {
  return callFromAddress('verifySignInCode', { email, code }, callerAddress);
}

export async function receiveCode(email) {
  await sendCode(email);
  return readSignInCode(email);
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function getOutcome(response) {
  return response.status === 200 ? 'accepted' : response.body.error.code;
}

export async function collectOutcomes(requestCount, sendRequest) {
  const outcomes = [];
  while (outcomes.length < requestCount) {
    outcomes.push(getOutcome(await sendRequest()));
  }
  return outcomes;
}
