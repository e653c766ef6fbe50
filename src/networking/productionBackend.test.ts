import { createFakeStoragePlatform } from '../../dev/fixtures/storageFixtures';
import { createProductionBackend } from './productionBackend';

const CONFIG = { apiKey: 'demo-api-key', projectId: 'demo-rollmap', region: 'europe-west3' };

test.each(Object.keys(CONFIG))('returns null without %s', name => {
  expect(
    createProductionBackend({ ...CONFIG, [name]: '' }, createFakeStoragePlatform()),
  ).toBeNull();
});

test('addresses the functions by HTTPS', () => {
  const { apiClient } = createProductionBackend(CONFIG, createFakeStoragePlatform());

  expect(apiClient.getUrl({ endpointName: 'sendSignInCode', userId: null })).toBe(
    'https://europe-west3-demo-rollmap.cloudfunctions.net/sendSignInCode',
  );
});
