// Replaces the native module under react-native-ble-plx. Import it before the library.
import './base64ModuleDouble';
import { Buffer } from 'node:buffer';
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const PERIPHERAL_ID = 'AA:BB:CC:DD:EE:FF';

const DEVICE = { id: PERIPHERAL_ID };
const OPERATION_CANCELLED = 2;
const CONNECTION_FAILED = 200;
const DEVICE_DISCONNECTED = 201;

const INITIAL_STATE = {
  radioState: 'PoweredOn',
  isReachable: true,
  isMtuAccepted: true,
  hasUartService: true,
  isScanning: false,
  isConnected: false,
  isDiscovered: false,
  mtu: 23,
  monitor: null,
};

export const bleState = { ...INITIAL_STATE };

function createError(errorCode: number) {
  return new Error(JSON.stringify({ errorCode }));
}

function requireCondition(condition: boolean) {
  if (!condition) {
    throw createError(CONNECTION_FAILED);
  }
}

export function failMonitor(errorCode = DEVICE_DISCONNECTED) {
  bleState.monitor?.reject(createError(errorCode));
  bleState.monitor = null;
}

export function emitDisconnection() {
  Object.assign(bleState, { isConnected: false, isDiscovered: false });
  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
}

export function emitRadioState(radioState: string) {
  bleState.radioState = radioState;
  DeviceEventEmitter.emit('StateChangeEvent', radioState);
}

export function emitAdvertisement(fields = {}) {
  DeviceEventEmitter.emit('ScanEvent', [null, { ...DEVICE, ...fields }]);
}

/** A notification is silently truncated to the MTU minus its 3-byte header. */
export function emitNotification(text: string) {
  const value = Buffer.from(text.slice(0, bleState.mtu - 3)).toString('base64');
  DeviceEventEmitter.emit('ReadEvent', [null, { value }, bleState.monitor?.transactionId]);
}

export const bleModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  destroyClient: jest.fn(),
  state: async () => bleState.radioState,
  isDeviceConnected: async () => bleState.isConnected,
  servicesForDevice: async () => [],
  async startDeviceScan() {
    requireCondition(bleState.radioState === 'PoweredOn');
    bleState.isScanning = true;
  },
  async stopDeviceScan() {
    bleState.isScanning = false;
  },
  async connectToDevice() {
    bleState.isConnected = bleState.radioState === 'PoweredOn' && bleState.isReachable;
    if (!bleState.isConnected) {
      emitDisconnection();
    }
    requireCondition(bleState.isConnected);
    return DEVICE;
  },
  async cancelDeviceConnection() {
    requireCondition(bleState.isConnected);
    bleState.isConnected = false;
    await Promise.resolve();
    emitDisconnection();
    return DEVICE;
  },
  async requestMTUForDevice(_peripheralId, mtu) {
    requireCondition(bleState.isMtuAccepted);
    bleState.mtu = mtu;
    return DEVICE;
  },
  async discoverAllServicesAndCharacteristicsForDevice() {
    requireCondition(bleState.isConnected);
    bleState.isDiscovered = true;
    return DEVICE;
  },
  monitorCharacteristicForDevice: (_peripheralId, _service, _characteristic, transactionId) =>
    new Promise((_resolve, reject) => {
      requireCondition(bleState.isDiscovered && bleState.hasUartService);
      bleState.monitor = { transactionId, reject };
    }),
  cancelTransaction: () => failMonitor(OPERATION_CANCELLED),
};

export function resetBleModule() {
  Object.assign(bleState, INITIAL_STATE);
  bleModule.createClient.mockClear();
}

NativeModules.BlePlx = bleModule;
