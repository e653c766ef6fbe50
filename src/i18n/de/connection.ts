import type { connection as english } from '../en/connection';

export const connection: typeof english = {
  notification: {
    channel: 'Aufzeichnung',
    recording: 'Aufzeichnung läuft',
    manual: 'Pausiert',
    linkLost: 'Pausiert: Verbindung zur Walze verloren. Neuer Versuch läuft…',
    storageFull: 'Pausiert: Der Speicher ist voll',
    interrupted: 'Pausiert',
  },
};
