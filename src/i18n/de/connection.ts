import type { connection as english } from '../en/connection';

export const connection: typeof english = {
  title: 'Walze verbinden',
  machine: 'Maschine',
  noMachine: 'Walze wählen',
  newMachine: 'Neue Maschine',
  drum: 'Bandage',
  gps: 'GPS',
  stiffnessUnit: 'Einheit',
  status: {
    disconnected: 'Nicht verbunden',
    connecting: 'Verbindet…',
    connected: 'Verbunden',
    reconnecting: 'Verbindet neu…',
  },
  statusHint: {
    disconnected: 'Einschalten und in der Liste antippen.',
    connecting: 'Die Walze muss an und in der Nähe sein.',
    reconnecting: 'Die Walze sendet nicht mehr.',
  },
  scan: {
    title: 'Empfänger in der Nähe',
    scanning: 'Suche läuft…',
    repeat: 'Erneut suchen',
    emptyTitle: 'Kein Empfänger gefunden',
    emptyMessage:
      'Schalten Sie die Walze ein, gehen Sie näher heran und trennen Sie andere Geräte von ihr.',
    failedTitle: 'Die Suche ist fehlgeschlagen',
    failedMessage: 'Schalten Sie Bluetooth aus und wieder ein und suchen Sie erneut.',
    unnamed: 'Empfänger ohne Namen',
    positionsOnly: 'Nur Positionen',
    signal: 'Signal {{level}} von {{maxLevel}}',
  },
  phone: {
    title: 'Kein Empfänger?',
    message: 'Das GPS dieses Geräts erfasst Übergänge und Tempo auf einige Meter genau.',
    use: 'GPS dieses Geräts nutzen',
    addMachine: 'Weitere Maschine anlegen',
  },
  testValues: 'Testwerte',
  enterMachineData: 'Maschinendaten eingeben',
  disconnect: 'Trennen',
  notice: {
    recording: {
      title: 'Die Aufzeichnung läuft',
      detail: 'Pausieren Sie sie, um die Maschine zu wechseln.',
    },
    newSession: {
      title: 'Maschine oder Maschinendaten geändert',
      detail:
        'Das Los wird in einer neuen Aufzeichnung fortgesetzt. Bisherige Übergänge bleiben unverändert.',
    },
    machineType: {
      title: 'Das Los ist für einen anderen Walzentyp geplant',
      detail:
        'Prüfen Sie, ob Sie die richtige Maschine gewählt haben und die Sollwerte dazu passen.',
    },
    missingSensors: {
      title: 'Nur Übergänge und Tempo werden erfasst',
      detail: 'Mit einem Sollwert für Steifigkeit oder Temperatur kann das Los nicht bestehen.',
    },
    stiffnessUnit: {
      title: 'Die Walze misst Steifigkeit in einer anderen Einheit',
      detail: 'Ihre Werte zählen nur, wenn das Los dieselbe Einheit verwendet.',
    },
    editTargets: 'Sollwerte ändern',
  },
  access: {
    bluetoothDenied: {
      title: 'Bluetooth-Zugriff nötig',
      message: 'Rollmap findet Ihre Walze über Bluetooth und empfängt so ihre Messwerte.',
      action: 'Bluetooth erlauben',
    },
    bluetoothBlocked: {
      title: 'Bluetooth-Zugriff nötig',
      message:
        'Rollmap findet Ihre Walze über Bluetooth und empfängt so ihre Messwerte. Erlauben Sie in den Einstellungen Bluetooth oder „Geräte in der Nähe“.',
      action: 'Einstellungen öffnen',
    },
    bluetoothOff: {
      title: 'Bluetooth ist aus',
      message: 'Schalten Sie Bluetooth ein, um Ihre Walze zu finden.',
      action: 'Bluetooth einschalten',
    },
    bluetoothUnsupported: {
      title: 'Dieses Gerät hat kein Bluetooth LE',
      message: 'Es kann keinen Empfänger verbinden, aber mit dem eigenen GPS aufzeichnen.',
    },
    locationDenied: {
      title: 'Standortzugriff nötig',
      message:
        'Rollmap braucht den Standort, um Übergänge zu kartieren und bei gesperrtem Bildschirm weiter aufzuzeichnen.',
      action: 'Standort erlauben',
    },
    locationBlocked: {
      title: 'Standortzugriff nötig',
      message:
        'Rollmap braucht den Standort, um Übergänge zu kartieren und bei gesperrtem Bildschirm weiter aufzuzeichnen. Erlauben Sie ihn in den Einstellungen.',
      action: 'Einstellungen öffnen',
    },
    locationApproximate: {
      title: 'Genauer Standort nötig',
      message:
        'Ein ungefährer Standort reicht für Übergänge nicht aus. Erlauben Sie in den Einstellungen den genauen Standort.',
      action: 'Einstellungen öffnen',
    },
    locationOff: {
      title: 'Die Ortung ist aus',
      message: 'Schalten Sie die Ortungsdienste ein, um Empfänger zu finden und aufzuzeichnen.',
      action: 'Ortung einschalten',
    },
  },
  unitMismatch: {
    title: 'Die Walze misst in {{machineUnit}}',
    message:
      'Dieses Los verwendet {{lotUnit}}, und beides lässt sich nicht umrechnen. Stellen Sie das Los auf {{machineUnit}} um oder erfassen Sie nur Übergänge und Temperatur.',
    fixedUnit:
      'Dieses Los ist in {{lotUnit}} kalibriert, daher erfasst diese Walze nur Übergänge und Temperatur.',
    earlierSessions: 'Bereits in {{lotUnit}} erfasste Steifigkeit zählt dann nicht mehr.',
    target: 'Mindeststeifigkeit',
    change: 'Auf {{machineUnit}} umstellen',
    keep: 'Ohne Steifigkeit aufzeichnen',
  },
  settings: {
    title: 'Maschinendaten',
    name: 'Name der Maschine',
    namePlaceholder: 'Modell oder Gerätenummer',
    type: 'Maschinentyp',
    antennaOffsetHint:
      'Von der Antenne nach vorn zur Bandage. Negativ, wenn die Bandage dahinter liegt.',
    phoneOffsetHint:
      'Von diesem Gerät nach vorn zur Bandage. Negativ, wenn die Bandage dahinter liegt.',
    stiffnessUnitHint: 'Wie in der Anzeige der Walze, etwa CMV. Leer lassen, wenn es keine gibt.',
    reported: 'Werte, die die Walze meldet, lassen sich hier nicht ändern.',
  },
  notification: {
    channel: 'Aufzeichnung',
    recording: 'Aufzeichnung läuft',
    manual: 'Pausiert',
    linkLost: 'Pausiert: Verbindung zur Walze verloren. Neuer Versuch läuft…',
    storageFull: 'Pausiert: Der Speicher ist voll',
    interrupted: 'Pausiert',
  },
};
