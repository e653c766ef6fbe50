import { selectBanner } from './selectBanner';

const RECORDING = { sessionId: 'session-1', lotId: 'lot-1', pauseReason: null };
const INPUTS = {
  lotId: 'lot-1',
  mode: 'area',
  recording: RECORDING,
  remotelyEndedLotId: null,
  connectionStatus: 'connected',
  positionStatus: 'good',
  warnings: [],
  isLaneDistanceUnconfirmed: false,
  isOutsideLot: false,
  isTrainingRun: false,
};

test.each([
  ['nothing during a normal recording', {}, null],
  [
    'a link loss before the GPS loss that it causes',
    { recording: { ...RECORDING, pauseReason: 'linkLost' }, positionStatus: 'lost' },
    'linkLost',
  ],
  ['a GPS loss before a warning', { positionStatus: 'lost', warnings: ['tooFast'] }, 'lost'],
  [
    'a warning before the lane prompt',
    { warnings: ['tooFast'], isLaneDistanceUnconfirmed: true },
    'tooFast',
  ],
  [
    'no GPS loss while disconnected',
    { recording: null, connectionStatus: 'disconnected', positionStatus: 'lost' },
    null,
  ],
  [
    'a link loss before the start',
    { recording: null, connectionStatus: 'reconnecting' },
    'reconnecting',
  ],
  ['the gain advice', { warnings: ['noFurtherGain'] }, 'noFurtherGain'],
  ['no gain advice in a training run', { warnings: ['noFurtherGain'], isTrainingRun: true }, null],
  ['a drum jump in a training run', { warnings: ['drumJump'], isTrainingRun: true }, 'drumJump'],
  ['no remote end of another lot', { recording: null, remotelyEndedLotId: 'lot-2' }, null],
])('selects %s', (_, overrides, expectedKind) => {
  expect(selectBanner({ ...INPUTS, ...overrides })).toBe(expectedKind);
});
