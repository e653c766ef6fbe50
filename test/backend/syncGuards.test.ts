import { deflateSync, inflateSync } from 'fflate';
import { adminFirestore, createVerifiedUser } from '../../dev/backend/emulatorAdmin';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, seedSession } from '../../dev/fixtures/sessionFixtures';
import { MAX_BATCH_RECORD_COUNT, MAX_PART_BYTE_COUNT } from '../../src/domain/api/syncRequests';
import { MAX_REPORT_FILE_BYTE_COUNT } from '../../src/domain/reportFiles';
import { createEmulatorDevices } from './support/emulatorDevices';
import { callEndpoint, fetchIdToken } from './support/testUsers';

const PDF_BYTES = Uint8Array.of(1, 2, 3);
const FEED_START = { epoch: 0, cursor: 0 };
const JSON_ROUTES = ['pushRecords', 'pullRecords', 'removeReportFile'];
const UPLOAD_ROUTES = ['uploadSamples', 'uploadReportFile'];
const DOWNLOAD_ROUTES = ['downloadSamples', 'downloadReportFile'];
const ALL_ROUTES = [...JSON_ROUTES, ...UPLOAD_ROUTES, ...DOWNLOAD_ROUTES];
const FILE_ROUTES = [...UPLOAD_ROUTES, ...DOWNLOAD_ROUTES, 'removeReportFile'];
const ESCAPING_IDS = ['', '..', '../../other-user/records/x', 'a/b/c', '__name__', 'a\u0000'];

let owner;
let ownerToken;
let otherToken;
let project;
let projectRevision;
let validRequests;

function createPushRequest(operationOverrides, operationCount = 1) {
  const operation = {
    operationId: 'operation',
    collection: 'projects',
    id: project.id,
    baseRevision: projectRevision,
    baseCursor: Number.MAX_SAFE_INTEGER,
    record: project,
    ...operationOverrides,
  };
  return {
    body: {
      ...FEED_START,
      installationId: 'phone',
      operations: Array(operationCount).fill(operation),
    },
  };
}

function callRoute(route, overrides = {}) {
  const request = { idToken: ownerToken, ...validRequests[route] };
  const query = { ...request.query, ...overrides.query };
  return callEndpoint(`sync/${route}`, { ...request, ...overrides, query });
}

async function readOwnerData() {
  const records = await adminFirestore.collection(`users/${owner.id}/records`).get();
  const files = await adminFirestore.collection(`users/${owner.id}/files`).listDocuments();
  return [records.docs.map(snapshot => snapshot.data()), files.map(({ id }) => id)];
}

/** Also asserts that the data of the owner is unchanged. */
async function callWithoutEffect(route, overrides) {
  const initialData = await readOwnerData();
  const response = await callRoute(route, overrides);
  expect(await readOwnerData()).toEqual(initialData);
  return response;
}

async function expectRefusal(route, overrides, expectedStatus) {
  expect((await callWithoutEffect(route, overrides)).status).toBe(expectedStatus);
}

beforeAll(async () => {
  owner = await createVerifiedUser();
  ownerToken = await fetchIdToken(owner);
  otherToken = await fetchIdToken(await createVerifiedUser());
  const [device] = await createEmulatorDevices(1, owner);
  const lot = seedLot(device.storage);
  const { id: sessionId } = await seedSession(device.storage, lot, [BASE_SAMPLE]);
  const { fileUri: remoteKey } = await device.createReport(lot, { pdf: PDF_BYTES });
  await device.syncOnce();
  project = device.repository.getRecord('projects', lot.projectId);
  projectRevision = device.repository.replica.journal.serverStates.getValue({
    collection: 'projects',
    id: project.id,
  }).revision;
  validRequests = {
    pushRecords: createPushRequest({ baseRevision: 0 }),
    pullRecords: { body: FEED_START },
    uploadSamples: {
      query: { sessionId, byteOffset: 0, installationId: 'phone' },
      body: deflateSync(PDF_BYTES),
    },
    downloadSamples: { method: 'GET', query: { sessionId, byteOffset: 0 } },
    uploadReportFile: {
      query: { remoteKey, byteOffset: 0, fileByteCount: PDF_BYTES.length },
      body: PDF_BYTES,
    },
    downloadReportFile: { method: 'GET', query: { remoteKey } },
    removeReportFile: { body: { remoteKey } },
  };
});

describe('the ID token', () => {
  it.each(ALL_ROUTES.filter(route => route !== 'removeReportFile'))(
    'of the owner is accepted by %s',
    async route => {
      expect((await callRoute(route)).status).toBe(200);
    },
  );

  it.each(ALL_ROUTES)('must be present for %s', route =>
    expectRefusal(route, { idToken: undefined }, 401),
  );

  it.each(ALL_ROUTES)('must be well-formed for %s', route =>
    expectRefusal(route, { idToken: 'a.b.c' }, 401),
  );

  it.each(FILE_ROUTES)('of another user finds no file in %s', route =>
    expectRefusal(route, { idToken: otherToken }, 404),
  );

  it('of another user pulls no record of the owner', async () => {
    const { body } = await callRoute('pullRecords', { idToken: otherToken });

    expect(body.remoteRecords.filter(({ record }) => record !== null)).toEqual([]);
  });

  it('of another user cannot push a project of the owner', async () => {
    const { body } = await callWithoutEffect('pushRecords', {
      idToken: otherToken,
      ...createPushRequest(),
    });

    expect(body.results).toMatchObject([{ status: 'refused', refusal: { fieldPath: 'ownerId' } }]);
  });

  it('of another user cannot delete a project of the owner', async () => {
    await callRoute('pushRecords', {
      idToken: otherToken,
      ...createPushRequest({ record: null }),
    });

    const { body } = await callRoute('pullRecords');
    expect(body.remoteRecords[0].record).toEqual(project);
  });
});

describe('a malformed request', () => {
  describe.each(JSON_ROUTES)('to %s', route => {
    it.each(['{"cursor":', [], {}])('is refused with the body %j', body =>
      expectRefusal(route, { body }, 400),
    );

    it('is refused when it names a user', () =>
      expectRefusal(
        route,
        { body: { ...validRequests[route].body, userId: owner.id }, idToken: otherToken },
        400,
      ));
  });

  describe.each([...UPLOAD_ROUTES, ...DOWNLOAD_ROUTES])('to %s', route => {
    it.each([-1, 0.5, 'end', 1e300])('is refused with the byteOffset %j', byteOffset =>
      expectRefusal(route, { query: { byteOffset } }, 400),
    );
  });

  it.each(UPLOAD_ROUTES)('to %s is refused with an empty body', route =>
    expectRefusal(route, { body: new Uint8Array() }, 400),
  );

  it('is refused when its samples are no deflate stream', () =>
    expectRefusal('uploadSamples', { body: new Uint8Array(9).fill(255) }, 400));

  it('is refused when its part ends after the file', () =>
    expectRefusal('uploadReportFile', { query: { byteOffset: 1 } }, 400));

  it('is refused when it extends a complete file', () =>
    expectRefusal('uploadReportFile', { query: { byteOffset: 3, fileByteCount: 6 } }, 409));

  it.each([
    ['name', { name: '' }],
    ['id', { id: 'other-id' }],
    ['', { role: 'admin' }],
  ])('has its record refused at the path %j', async (fieldPath, changes) => {
    const { body } = await callWithoutEffect(
      'pushRecords',
      createPushRequest({ record: { ...project, ...changes } }),
    );

    expect(body.results).toMatchObject([{ status: 'refused', refusal: { fieldPath } }]);
  });

  it('to an unknown route is refused', () => expectRefusal('constructor', { body: {} }, 404));
});

describe('an oversized request', () => {
  it.each(JSON_ROUTES)('to %s is refused', route =>
    expectRefusal(route, { body: { padding: 'x'.repeat(1_100_000) } }, 413),
  );

  it.each(UPLOAD_ROUTES)('to %s is refused', route =>
    expectRefusal(route, { body: new Uint8Array(2 * MAX_PART_BYTE_COUNT) }, 413),
  );

  it('is refused when its samples inflate beyond one part', () =>
    expectRefusal(
      'uploadSamples',
      { body: deflateSync(new Uint8Array(100 * MAX_PART_BYTE_COUNT)) },
      400,
    ));

  it('is refused when it announces a file above the limit', () =>
    expectRefusal(
      'uploadReportFile',
      { query: { fileByteCount: MAX_REPORT_FILE_BYTE_COUNT + 1 } },
      400,
    ));

  it('is refused when it has too many operations', () =>
    expectRefusal('pushRecords', createPushRequest({}, MAX_BATCH_RECORD_COUNT + 1), 400));
});

describe.each(ESCAPING_IDS)('the id %j', id => {
  const remoteKey = `reports/${id}.pdf`;

  it.each(['id', 'collection'])('is refused as the %s of an operation', fieldName =>
    expectRefusal('pushRecords', createPushRequest({ [fieldName]: id }), 400),
  );

  it.each([
    ['uploadSamples', { query: { sessionId: id } }],
    ['downloadSamples', { query: { sessionId: id } }],
    ['uploadReportFile', { query: { remoteKey } }],
    ['downloadReportFile', { query: { remoteKey } }],
    ['removeReportFile', { body: { remoteKey } }],
  ])('is refused by %s', (route, overrides) => expectRefusal(route, overrides, 400));

  it('is refused as a parent id', async () => {
    const { createdAt, updatedAt } = project;
    const record = {
      id: 'exclusion',
      createdAt,
      updatedAt,
      lotId: id,
      sessionId: 'session',
      reason: 'Wrong lot',
    };

    const { body } = await callWithoutEffect(
      'pushRecords',
      createPushRequest({ collection: 'sessionExclusions', id: record.id, record }),
    );

    expect(body.results).toMatchObject([{ status: 'refused', refusal: { fieldPath: 'lotId' } }]);
  });
});

test('a download beyond the end of a sample file is empty', async () => {
  const { body } = await callRoute('downloadSamples', { query: { byteOffset: 1e9 } });

  expect(inflateSync(body)).toHaveLength(0);
});
