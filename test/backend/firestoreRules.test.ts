import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';
import { adminFirestore } from '../../dev/backend/emulatorAdmin';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/backend/emulatorConfig';
import { MAX_DISPLAY_NAME_LENGTH } from '../../src/domain/account';
import { COLLECTION_NAMES } from '../../src/domain/collections';

const OWNER_ID = 'rules-owner';
const PROFILE_PATH = `users/${OWNER_ID}`;
const PROFILE = { email: 'owner@example.com', displayName: '', role: 'member', plan: 'free' };
const USER_PATHS = [
  PROFILE_PATH,
  ...COLLECTION_NAMES.map(collection => `${PROFILE_PATH}/records/${collection}.record-1`),
  `${PROFILE_PATH}/sync/head`,
  `${PROFILE_PATH}/obsoleteFiles/file-1`,
  `${PROFILE_PATH}/sequenceGaps/gap-1`,
  `${PROFILE_PATH}/files/file-1`,
  `${PROFILE_PATH}/files/file-1/parts/0`,
];
const SERVER_PATHS = ['signInCodes/code-1', 'rateLimits/limit-1', 'unknownCollection/document-1'];
const NON_OWNER_ROLES = ['other user', 'signed-out client', 'unverified owner'];

let environment;
let clientsByRole;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
  const createClient = (userId, isVerified) =>
    environment.authenticatedContext(userId, { email_verified: isVerified }).firestore();
  clientsByRole = {
    owner: createClient(OWNER_ID, true),
    'other user': createClient('rules-other-user', true),
    'signed-out client': environment.unauthenticatedContext().firestore(),
    'unverified owner': createClient(OWNER_ID, false),
  };
  await Promise.all(
    [...USER_PATHS, ...SERVER_PATHS].map(path => adminFirestore.doc(path).set(PROFILE)),
  );
});

afterAll(() => environment.cleanup());

function expectDenial(request) {
  return expect(request).rejects.toHaveProperty('code', 'permission-denied');
}

async function expectReadDenial(document) {
  await expectDenial(document.get());
  await expectDenial(document.parent.get());
}

describe.each(USER_PATHS)('reading %s', path => {
  test('is allowed for the owner', async () => {
    expect((await clientsByRole.owner.doc(path).get()).get('email')).toBe(PROFILE.email);
  });

  test.each(NON_OWNER_ROLES)('is denied for the %s', role =>
    expectReadDenial(clientsByRole[role].doc(path)),
  );
});

describe.each(SERVER_PATHS)('reading %s', path => {
  test.each(['owner', ...NON_OWNER_ROLES])('is denied for the %s', role =>
    expectReadDenial(clientsByRole[role].doc(path)),
  );
});

test.each(['users', 'records', 'parts'])('a query for the %s of all users is denied', collection =>
  expectDenial(clientsByRole.owner.collectionGroup(collection).get()),
);

describe.each([...USER_PATHS, ...SERVER_PATHS])('writing %s', path => {
  test.each(['owner', ...NON_OWNER_ROLES])('is denied for the %s', async role => {
    const document = clientsByRole[role].doc(path);

    await expectDenial(document.parent.add(PROFILE));
    await expectDenial(document.update({ plan: 'paid' }));
    await expectDenial(document.delete());
  });
});

describe('updating displayName', () => {
  test('is allowed for the owner', async () => {
    const displayName = 'Ü'.repeat(MAX_DISPLAY_NAME_LENGTH);

    await clientsByRole.owner.doc(PROFILE_PATH).update({ displayName });

    expect((await adminFirestore.doc(PROFILE_PATH).get()).data()).toEqual({
      ...PROFILE,
      displayName,
    });
  });

  test.each(NON_OWNER_ROLES)('is denied for the %s', role =>
    expectDenial(clientsByRole[role].doc(PROFILE_PATH).update({ displayName: 'Name' })),
  );

  test.each([
    ['role', { displayName: 'Name', role: 'admin' }],
    ['plan', { displayName: 'Name', plan: 'paid' }],
    ['email', { displayName: 'Name', email: 'other@example.com' }],
    ['a new field', { displayName: 'Name', isAdmin: true }],
    ['a removed field', { displayName: 'Name', plan: deleteField() }],
    ['a value that is not a string', { displayName: ['Name'] }],
    ['a removed value', { displayName: deleteField() }],
    ['a value above the length limit', { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
  ])('is denied with %s', (_description, changes) =>
    expectDenial(clientsByRole.owner.doc(PROFILE_PATH).update(changes)),
  );

  test('is denied on a document other than the profile', () =>
    expectDenial(
      clientsByRole.owner.doc(`${PROFILE_PATH}/sync/head`).update({ displayName: 'Name' }),
    ));

  test('cannot create a missing profile', () =>
    expectDenial(
      clientsByRole['other user'].doc('users/rules-other-user').set({ displayName: 'Name' }),
    ));
});
