export const connection = {
  notification: {
    channel: 'Recording',
    recording: 'Recording',
    manual: 'Paused',
    linkLost: 'Paused: roller connection lost. Reconnecting…',
    storageFull: 'Paused: the storage is full',
    interrupted: 'Paused',
  },
};
