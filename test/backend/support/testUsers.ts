import { createVerifiedUser } from '../../../dev/backend/emulatorAdmin';
import { createEmulatorClient } from '../../../dev/backend/emulatorClient';
import {
  EMULATOR_API_KEY,
  getAuthEmulatorUrl,
  getFunctionsEmulatorUrl,
} from '../../../dev/backend/emulatorConfig';

/** Passing the `user` of an earlier call simulates a second device. */
export async function signInTestUser(existingUser?) {
  const user = existingUser ?? (await createVerifiedUser());
  const client = createEmulatorClient();
  await client.backend.authClient.signIn({ email: user.email, password: user.password });
  return { ...client, user };
}

export async function fetchIdToken({ email, password }) {
  const url = `${getAuthEmulatorUrl()}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword`;
  const response = await fetch(`${url}?key=${EMULATOR_API_KEY}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

/** An object `body` is sent as JSON, a string as raw JSON text, a `Uint8Array` as binary. */
export async function callEndpoint(
  endpointName,
  { idToken, body, method = 'POST', query, headers } = {},
) {
  const isBinary = ArrayBuffer.isView(body);
  const response = await fetch(
    `${getFunctionsEmulatorUrl()}/${endpointName}?${new URLSearchParams(query)}`,
    {
      method,
      headers: {
        'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
        ...headers,
      },
      body: isBinary || typeof body === 'string' ? body : JSON.stringify(body),
    },
  );
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    body: isJson ? await response.json() : new Uint8Array(await response.arrayBuffer()),
  };
}
