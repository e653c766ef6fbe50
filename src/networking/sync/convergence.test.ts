import { RandomEditScenario } from '../../../test/support/RandomEditScenario';
import { createSyncDevices } from '../../../test/support/SyncDevice';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

describe.each([2, 3])('%i devices with random edits and network faults', deviceCount => {
  it.each(SEEDS)('end with equal data and no silent loss (seed %i)', async seed => {
    const [newDevice, ...devices] = createSyncDevices(deviceCount + 1);
    const scenario = new RandomEditScenario(devices, seed);

    await scenario.runEdits(200);
    await scenario.settleDevices();
    await newDevice.syncOnce();

    for (const device of [newDevice, ...devices]) {
      expect(device.status.phase).toBe('idle');
      expect(device.getRecordsById()).toEqual(newDevice.getRecordsById());
      expect(await scenario.ledger.listLosses(device)).toEqual([]);
    }
  });
});
