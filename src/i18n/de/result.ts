import type { result as english } from '../en/result';

export const result: typeof english = {
  tabs: { map: 'Karte', summary: 'Ergebnis', evaluation: 'Verlauf' },
  verdict: { met: 'Ziele erreicht', notMet: 'Ziele verfehlt', none: 'Keine Bewertung' },
  headline: {
    compliance: 'Gewalzte Fläche im Ziel',
    coverage: 'Los gewalzt',
    lotCompliance: 'Los im Ziel',
  },
  target: { atLeast: 'mindestens {{value}}', excluded: 'Nicht bewertet' },
  statistics: { min: 'Min.', mean: 'Mittel', max: 'Max.' },
  recording: {
    time: 'Messdauer',
    area: 'Gewalzte Fläche',
    accuracy: 'Lagegenauigkeit',
    samples: 'Messwerte',
  },
  notes: {
    unfinishedSession:
      'Eine Aufzeichnung ist noch nicht beendet. Die Werte können sich daher noch ändern.',
    damagedData: 'Ein Teil der aufgezeichneten Daten ist beschädigt und fehlt in diesen Werten.',
    ignoredStiffness:
      'Eine Walze hat die Steifigkeit nicht in {{unit}} gemessen. Von ihrer Messfahrt zählen nur Übergänge und Temperatur.',
    indicativePasses:
      'Die Übergänge sind Richtwerte: Die Lagegenauigkeit lag im Median bei {{accuracy}}.',
    unknownAccuracy:
      'Die Übergänge sind Richtwerte: Der Empfänger hat keine Lagegenauigkeit gemeldet.',
    wideLanes: 'Die Spuren sind breiter als die Bandage. Nur deren Breite zählt als gewalzt.',
    stiffnessExcluded: 'Die Steifigkeit wurde von der Bewertung ausgenommen.',
    temperatureExcluded: 'Die Temperatur wurde von der Bewertung ausgenommen.',
    sessionExcluded: 'Mindestens eine Messfahrt ist von diesen Werten ausgeschlossen.',
    uncalibrated: 'Die Steifigkeitswerte sind nicht kalibriert. Sie sind kein Maß für die Dichte.',
  },
  evaluation: {
    meanChange: 'Mittlerer Steifigkeitszuwachs',
    minChange: 'Minimum',
    maxChange: 'Maximum',
    lastPassChange: 'Zuletzt',
    pass: 'Übergang',
    change: 'Zuwachs',
    area: 'Fläche',
  },
  cell: {
    passes: '{{passCount}} von {{targetPasses}}',
    firstStiffness: 'Erster Wert',
    lastStiffness: 'Letzter Wert',
    evaluatedTemperature: 'Temp. bewertet',
    lastTemperature: 'Temp. zuletzt',
  },
  charts: {
    target: 'Ziel {{value}}',
    passTitle: 'Steifigkeit je Übergang',
    meanStiffness: 'Mittlere Steifigkeit',
    passArea: 'Gemessene Fläche, {{unit}}',
    passDescription: 'Übergang {{number}}: {{stiffness}} auf {{area}} {{unit}}.',
    histogramTitle: 'Verteilung der Steifigkeit',
    histogramDescription: 'Der Mittelwert beträgt {{mean}}, die Standardabweichung {{deviation}}.',
    areaShare: 'Anteil der gemessenen Fläche, %',
    mean: 'Mittel {{mean}}',
    deviation: 'Standardabweichung {{deviation}}',
    calibrationTitle: 'Walzenwert und Einzelprüfung',
  },
  sessions: {
    title: 'Messfahrten',
    since: 'Seit {{start}}',
    gaps: 'Lücken',
    noGaps: 'Keine',
    damagedBlocks: 'Defekte Abschnitte',
    drumWidth: 'Bandagenbreite',
    antennaOffset: 'Antennenversatz',
    stiffnessUnit: 'Steifigkeitseinheit',
    ignoredUnit: '{{unit}} (nicht verwendet)',
    dataSource: { roller: 'Walzendaten', gnssReceiver: 'GNSS-Empfänger', phone: 'Geräte-GPS' },
  },
};
