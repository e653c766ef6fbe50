import { FakeBluetoothClient } from '../../dev/fakes/FakeBluetoothClient';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createReceiverScanner, SCAN_DURATION_MS } from './receiverScanner';

const ADVERTISEMENT = { peripheralId: 'a', name: 'RLM-T-1', rssiDbm: -80 };

function startScanner() {
  const client = new FakeBluetoothClient();
  const clock = new FakeClock();
  const scanner = createReceiverScanner(client, clock);
  client.addPeripheral(ADVERTISEMENT);
  scanner.startScan();
  return { client, clock, scanner };
}

test('a repeated advertisement updates the signal and keeps the name and the order', () => {
  const { client, scanner } = startScanner();

  client.addPeripheral({ peripheralId: 'b', name: null, rssiDbm: -40 });
  client.addPeripheral({ peripheralId: 'a', name: null, rssiDbm: -60 });

  expect(scanner.store.getState().advertisements).toMatchObject([
    { name: 'RLM-T-1', rssiDbm: -60 },
    { peripheralId: 'b' },
  ]);
});

test('a small change of the signal notifies no subscriber', () => {
  const { client, scanner } = startScanner();
  const listener = jest.fn();
  scanner.store.subscribe(listener);

  client.addPeripheral({ ...ADVERTISEMENT, rssiDbm: -82 });

  expect(listener).not.toHaveBeenCalled();
});

test('the scan ends by itself and keeps its results', async () => {
  const { client, clock, scanner } = startScanner();

  await clock.advanceTime(SCAN_DURATION_MS);

  expect(client.isScanning()).toBe(false);
  expect(scanner.store.getState()).toEqual({ status: 'finished', advertisements: [ADVERTISEMENT] });
});

test('the sixth scan within 30 s is delayed', async () => {
  const { client, clock, scanner } = startScanner();
  for (let scanIndex = 1; scanIndex < 8; scanIndex++) {
    scanner.startScan();
  }

  await clock.advanceTime(30_000);
  expect(client.scanStartCount).toBe(5);
  await clock.advanceTime(1000);
  expect(client.scanStartCount).toBe(6);
});
