export const connection = {
  title: 'Connect a roller',
  machine: 'Machine',
  noMachine: 'Choose your roller',
  newMachine: 'New machine',
  drum: 'Drum',
  gps: 'GPS',
  stiffnessUnit: 'Unit',
  status: {
    disconnected: 'Not connected',
    connecting: 'Connecting…',
    connected: 'Connected',
    reconnecting: 'Reconnecting…',
  },
  statusHint: {
    disconnected: 'Switch it on, then tap it in the list.',
    connecting: 'Keep the machine switched on and nearby.',
    reconnecting: 'The roller has stopped sending.',
  },
  scan: {
    title: 'Receivers nearby',
    scanning: 'Searching…',
    repeat: 'Search again',
    emptyTitle: 'No receiver found',
    emptyMessage: 'Switch the roller on, move closer, and disconnect other devices from it.',
    failedTitle: 'The search failed',
    failedMessage: 'Switch Bluetooth off and on, then search again.',
    unnamed: 'Unnamed receiver',
    positionsOnly: 'Positions only',
    signal: 'Signal {{level}} of {{maxLevel}}',
  },
  phone: {
    title: 'No receiver?',
    message: 'This device’s GPS records passes and speed, to within a few metres.',
    use: 'Use this device’s GPS',
    addMachine: 'Add another machine',
  },
  testValues: 'Test values',
  enterMachineData: 'Enter machine data',
  disconnect: 'Disconnect',
  notice: {
    recording: { title: 'Recording is running', detail: 'Pause it to change the machine.' },
    newSession: {
      title: 'The machine or its data has changed',
      detail: 'Resume continues the lot in a new session. Your earlier passes stay as they are.',
    },
    machineType: {
      title: 'The lot is planned for another type of roller',
      detail: 'Check that you chose the right machine and that the targets fit it.',
    },
    missingSensors: {
      title: 'Only passes and speed are recorded',
      detail: 'The lot cannot pass while it has a stiffness or temperature target.',
    },
    stiffnessUnit: {
      title: 'The roller measures stiffness in another unit',
      detail: 'Its stiffness counts only if the lot uses the same unit.',
    },
    editTargets: 'Edit the targets',
  },
  access: {
    bluetoothDenied: {
      title: 'Bluetooth permission needed',
      message: 'Rollmap uses Bluetooth to find your roller and receive its measurements.',
      action: 'Allow Bluetooth',
    },
    bluetoothBlocked: {
      title: 'Bluetooth permission needed',
      message:
        'Rollmap uses Bluetooth to find your roller and receive its measurements. Allow Bluetooth or “Nearby devices” in the settings.',
      action: 'Open settings',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Turn on Bluetooth to find your roller.',
      action: 'Turn on Bluetooth',
    },
    bluetoothUnsupported: {
      title: 'This device has no Bluetooth LE',
      message: 'It cannot connect to a receiver, but it can record with its own GPS.',
    },
    locationDenied: {
      title: 'Location permission needed',
      message:
        'Rollmap uses your location to map passes and to keep recording while the screen is locked.',
      action: 'Allow location',
    },
    locationBlocked: {
      title: 'Location permission needed',
      message:
        'Rollmap uses your location to map passes and to keep recording while the screen is locked. Allow it in the settings.',
      action: 'Open settings',
    },
    locationApproximate: {
      title: 'Precise location needed',
      message:
        'An approximate location cannot place a pass. Turn on precise location in the settings.',
      action: 'Open settings',
    },
    locationOff: {
      title: 'Location services are off',
      message: 'Turn on location services to find receivers and to record.',
      action: 'Turn on location',
    },
  },
  unitMismatch: {
    title: 'The roller measures in {{machineUnit}}',
    message:
      'This lot uses {{lotUnit}}, and the two cannot be converted. Change the lot to {{machineUnit}}, or record only passes and temperature.',
    fixedUnit:
      'This lot is calibrated in {{lotUnit}}, so this roller adds only passes and temperature.',
    earlierSessions: 'Stiffness already recorded in {{lotUnit}} will no longer count.',
    target: 'Minimum stiffness',
    change: 'Change to {{machineUnit}}',
    keep: 'Record without stiffness',
  },
  settings: {
    title: 'Machine data',
    name: 'Machine name',
    namePlaceholder: 'Model or fleet number',
    type: 'Machine type',
    antennaOffsetHint: 'From the antenna forward to the drum. Negative if the drum is behind it.',
    phoneOffsetHint: 'From this device forward to the drum. Negative if the drum is behind it.',
    stiffnessUnitHint: 'As on the roller’s display, such as CMV. Leave it empty if there is none.',
    reported: 'Values that the roller reports cannot be changed here.',
  },
  notification: {
    channel: 'Recording',
    recording: 'Recording',
    manual: 'Paused',
    linkLost: 'Paused: roller connection lost. Reconnecting…',
    storageFull: 'Paused: the storage is full',
    interrupted: 'Paused',
  },
};
