import {
  bleModule,
  bleState,
  emitAdvertisement,
  emitDisconnection,
  emitNotification,
  emitRadioState,
  failMonitor,
  PERIPHERAL_ID,
  resetBleModule,
} from './doubles/bleModuleDouble';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { strFromU8 } from 'fflate';
import { BleManager } from 'react-native-ble-plx';
import { createNativeBluetoothClient } from '../../src/platform/native/nativeBluetoothClient';
import { describeBothPlatforms } from './support/platforms';

const SENTENCE = '$PRLMC,070000.00,V,F,3.0,45.0,30.0,1.80,0,128*00';

let client;

function openLink() {
  const events = [];
  const link = client.openLink(PERIPHERAL_ID, {
    onOpen: () => events.push('open'),
    onData: bytes => events.push(strFromU8(bytes)),
    onClose: () => events.push('close'),
  });
  return { link, events };
}

async function openSettledLink() {
  const result = openLink();
  await flushPromises();
  return result;
}

beforeEach(async () => {
  await new BleManager().destroy();
  resetBleModule();
  client = createNativeBluetoothClient();
});

describeBothPlatforms(() => {
  test('creates no native client before the first call', () => {
    expect(bleModule.createClient).not.toHaveBeenCalled();
  });

  test('reports the current radio state, then each change', async () => {
    const states = [];
    client.watchRadioState(state => states.push(state));
    await flushPromises();

    ['PoweredOff', 'Resetting', 'Unauthorized', 'Unsupported'].forEach(emitRadioState);

    expect(states).toEqual(['on', 'off', 'unknown', 'unauthorized', 'unsupported']);
  });

  test('prefers the advertised name to the cached name', () => {
    const onAdvertisement = jest.fn();
    client.startScan(onAdvertisement, jest.fn());

    emitAdvertisement({ name: 'nRF52', localName: 'RLM-T-7', rssi: -60 });

    expect(onAdvertisement).toHaveBeenCalledWith({
      peripheralId: PERIPHERAL_ID,
      name: 'RLM-T-7',
      rssiDbm: -60,
    });
  });

  test('reports a scan that cannot start', async () => {
    const onError = jest.fn();
    bleState.radioState = 'PoweredOff';

    client.startScan(jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('stops the scan on unsubscription', () => {
    client.startScan(jest.fn(), jest.fn())();

    expect(bleState.isScanning).toBe(false);
  });

  test('a second scan replaces the first and outlives its unsubscription', () => {
    const listenerNames = [];
    const stopFirstScan = client.startScan(() => listenerNames.push('first'), jest.fn());
    client.startScan(() => listenerNames.push('second'), jest.fn());

    stopFirstScan();
    emitAdvertisement();

    expect(listenerNames).toEqual(['second']);
  });

  test('delivers a notification that exceeds the default MTU', async () => {
    const { events } = await openSettledLink();

    emitNotification(SENTENCE);

    expect(events).toEqual(['open', SENTENCE]);
  });

  test('opens the link when the MTU request is refused', async () => {
    bleState.isMtuAccepted = false;

    expect((await openSettledLink()).events).toEqual(['open']);
  });

  test('waits for the first radio state before it connects', async () => {
    bleState.radioState = 'Unknown';
    const { events } = await openSettledLink();

    emitRadioState('PoweredOn');
    await flushPromises();

    expect(events).toEqual(['open']);
  });

  test('reports a failed attempt once', async () => {
    bleState.isReachable = false;

    expect((await openSettledLink()).events).toEqual(['close']);
  });

  test('disconnects a peripheral that lacks the UART service', async () => {
    bleState.hasUartService = false;

    const { events } = await openSettledLink();

    expect(events.at(-1)).toBe('close');
    expect(bleState.isConnected).toBe(false);
  });

  test.each([
    ['monitor error', [failMonitor, emitDisconnection]],
    ['disconnection event', [emitDisconnection, failMonitor]],
  ])('reports a link loss once when the %s arrives first', async (_, emitters) => {
    const { events } = await openSettledLink();

    for (const emitEvent of emitters) {
      emitEvent();
      await flushPromises();
    }

    expect(events).toEqual(['open', 'close']);
  });

  test('reports nothing after closeLink', async () => {
    const { link, events } = await openSettledLink();

    await link.closeLink();
    await flushPromises();

    expect(events).toEqual(['open']);
  });

  test('leaves no connection, at whichever step an attempt is closed', async () => {
    for (let microtaskCount = 0; microtaskCount < 60; microtaskCount++) {
      const { link } = openLink();
      for (let microtaskIndex = 0; microtaskIndex < microtaskCount; microtaskIndex++) {
        await Promise.resolve();
      }

      await link.closeLink();
      await flushPromises();

      expect(bleState.isConnected).toBe(false);
    }
  });

  test('a new link ignores the disconnection event of the previous link', async () => {
    (await openSettledLink()).link.closeLink();

    const { events } = await openSettledLink();
    emitNotification(SENTENCE);

    expect(events).toEqual(['open', SENTENCE]);
  });
});
