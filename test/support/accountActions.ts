import { TEST_ACCOUNT, TEST_PASSWORD } from '../../dev/fixtures/accountFixtures';
import { pressControl, typeText } from './renderApp';

export async function signInWithPassword(email = TEST_ACCOUNT.email, password = TEST_PASSWORD) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressControl('Sign in');
}

export async function requestCode(email) {
  await pressControl('With code');
  await typeText('E-mail', email);
  await pressControl('Send code');
}

export function typeLatestCode(authClient) {
  return typeText('Sign-in code', authClient.sentCodes.at(-1).code);
}
