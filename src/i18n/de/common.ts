import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  continue: 'Weiter',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  loading: 'Wird geladen…',
  moreActions: 'Weitere Aktionen',
  notMeasured: 'Nicht gemessen',
  openSettings: 'Einstellungen öffnen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  actionFailed:
    'Das hat nicht geklappt. Prüfen Sie den freien Speicher des Geräts und versuchen Sie es erneut.',
  lane: 'Spur {{number}}',
  laneCount_one: '{{count}} Spur',
  laneCount_other: '{{count}} Spuren',
  lotStatus: {
    planned: 'Geplant',
    recording: 'Aufzeichnung',
    paused: 'Pausiert',
    completed: 'Beendet',
  },
  layerKind: { asphalt: 'Asphalt', earthwork: 'Erdbau' },
  machineType: { tandem: 'Tandemwalze', compactor: 'Walzenzug' },
  machine: {
    drumWidth: 'Bandagenbreite',
    antennaOffset: 'Antennenabstand',
    stiffnessUnit: 'Steifigkeitseinheit',
  },
  dataSource: { roller: 'Bordsensoren', gnssReceiver: 'GNSS-Empfänger', phone: 'Geräte-GPS' },
  recordingMode: { area: 'Fläche (GPS)', lane: 'Spuren' },
  vibrationMode: { vibration: 'Vibration', oscillation: 'Oszillation', static: 'Statisch' },
  gear: { forward: 'Vorwärts', reverse: 'Rückwärts' },
  parameter: {
    stiffness: 'Steifigkeit',
    passes: 'Übergänge',
    temperature: 'Temperatur',
    speed: 'Tempo',
    frequency: 'Frequenz',
    amplitude: 'Amplitude',
    jump: 'Sprung',
    mode: 'Modus',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben wurden noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Diese Ansicht lässt sich nicht anzeigen',
    message: 'Ihre Daten sind sicher, und eine laufende Aufzeichnung geht weiter.',
  },
  appCrash: {
    title: 'Rollmap konnte nicht geöffnet werden',
    message:
      'Prüfen Sie den freien Speicher des Geräts und versuchen Sie es erneut. Deinstallieren Sie die App nicht: Dabei geht verloren, was noch nicht synchronisiert ist.',
  },
  missingRecord: {
    title: 'Dieser Eintrag existiert nicht mehr',
    message: 'Er wurde auf diesem oder einem anderen Gerät gelöscht.',
    action: 'Zu den Projekten',
  },
  notConfigured: {
    title: 'Diese Version ist nicht eingerichtet',
    message:
      'Sie wurde ohne Firebase-Konfiguration erstellt, daher ist keine Anmeldung möglich. Bitten Sie den Herausgeber um eine eingerichtete Version.',
  },
  validation: {
    required: 'Füllen Sie dieses Feld aus.',
    invalid: 'Dieser Wert ist ungültig.',
    tooLong: 'Verwenden Sie höchstens {{max}} Zeichen.',
    notANumber: 'Geben Sie eine Zahl ein.',
    ambiguousSeparator:
      'Dezimalzahl oder Tausender? Lassen Sie das Tausenderzeichen weg oder verwenden Sie weniger Nachkommastellen.',
    notAnInteger: 'Geben Sie eine ganze Zahl ein.',
    notPositive: 'Geben Sie einen Wert über 0 ein.',
    outOfRange: 'Geben Sie einen Wert von {{min}} bis {{max}} ein.',
    temperatureRange: 'Prüfen Sie den Bereich: Das Minimum muss unter dem Maximum liegen.',
    tooFewPoints: 'Die Grenze braucht mindestens 3 Ecken.',
    tooManyPoints: 'Die Grenze darf höchstens {{max}} Ecken haben.',
    invalidCoordinate: 'Eine Ecke hat keine gültige Breite und Länge.',
    extentTooLarge: 'Ein Los darf sich über höchstens {{max}} erstrecken.',
    selfIntersection:
      'Die Grenze kreuzt sich selbst. Verschieben Sie eine Ecke oder gehen Sie einen Schritt zurück.',
    zeroArea: 'Die Ecken umschließen keine Fläche.',
    areaTooLarge: 'Ein Los darf höchstens {{max}} groß sein. Teilen Sie es in mehrere Lose.',
  },
};
