// Each JSON file holds the storage of an account as that release wrote it, with its summaries.
import { createFakeStoragePlatform, openTestStorage } from '../../dev/fixtures/storageFixtures';

const RELEASES = ['1.0.0'];

/** The order of a summation changes the last digits of a mean. */
function roundNumbers(value) {
  return JSON.parse(JSON.stringify(value), (_key, item) =>
    typeof item === 'number' ? Number(item.toPrecision(10)) : item,
  );
}

describe.each(RELEASES)('the data of release %s', release => {
  const { valuesByKey, base64ByPath, summariesByLotId } = require(`./${release}.json`);
  let storage;

  beforeEach(async () => {
    const platform = createFakeStoragePlatform();
    const keyValueStore = platform.openKeyValueStore('account-user-1');
    Object.entries(valuesByKey).forEach(([key, value]) => keyValueStore.setString(key, value));
    for (const [path, base64] of Object.entries(base64ByPath)) {
      await platform.fileSystem.appendBytes(path, Buffer.from(base64, 'base64'));
    }
    storage = openTestStorage(platform);
  });

  it.each(Object.keys(summariesByLotId))('gives the same summary for lot %s', async lotId => {
    const { summary } = await storage.compactionService.loadLot(lotId);
    expect(roundNumbers(summary)).toEqual(roundNumbers(summariesByLotId[lotId]));
  });

  it('keeps its unsent changes', () => {
    const queueKeys = Object.keys(valuesByKey).filter(key => key.includes('/queue/'));
    expect(storage.repository.replica.journal.queue.listValues()).toHaveLength(queueKeys.length);
  });
});
