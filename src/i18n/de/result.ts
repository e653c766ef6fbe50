import type { result as english } from '../en/result';

export const result: typeof english = {
  createReport: 'Bericht erstellen',
  record: 'Walzen',
  recordAgain: 'Weiter walzen',
  enterLaneLength: 'Spurlänge eingeben',
  downloading: 'Messwerte eines anderen Geräts fehlen noch. Dieses Ergebnis ist unvollständig.',
  empty: {
    title: 'Noch nichts aufgezeichnet',
    message: 'Karte und Ergebnis erscheinen hier, sobald eine Walze dieses Prüflos aufzeichnet.',
    action: 'Mit Walze verbinden',
  },
  links: {
    verification: { label: 'Nachweis', hint: 'Prüfungen und Schwachstellen' },
    sessions: { label: 'Messfahrten', hint: 'Walzen, Zeiten und Genauigkeit' },
    replay: { label: 'Wiedergabe', hint: 'Ansehen, wie gewalzt wurde' },
    training: { label: 'Schulung', hint: 'Gefühl und Messung vergleichen' },
    export: { label: 'Export', hint: 'Die Daten als CSV oder GeoJSON' },
  },
  tabs: { map: 'Karte', summary: 'Ergebnis', evaluation: 'Verlauf' },
  verdict: { met: 'Soll erreicht', notMet: 'Soll verfehlt', none: 'Keine Bewertung' },
  headline: {
    compliance: 'Gewalzte Fläche im Soll',
    coverage: 'Los gewalzt',
    lotCompliance: 'Los im Soll',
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
    stiffnessNotMeasured:
      'Die Steifigkeit wurde nicht gemessen. Keine Fläche erreicht daher ihren Sollwert.',
    temperatureNotMeasured:
      'Die Temperatur wurde nicht gemessen. Keine Fläche erreicht daher ihren Sollwert.',
    indicativePasses:
      'Die Übergänge sind Richtwerte: Die Lagegenauigkeit lag im Median bei {{accuracy}}.',
    unknownAccuracy:
      'Die Übergänge sind Richtwerte: Der Empfänger hat keine Lagegenauigkeit gemeldet.',
    wideLanes: 'Die Spuren sind breiter als die Bandage. Nur deren Breite zählt als gewalzt.',
    outdatedSpotTests:
      'Mindestens eine Einzelprüfung zählt nicht, weil sich die Messfahrten zu ihrem Walzenwert geändert haben.',
    stiffnessExcluded: 'Die Steifigkeit wurde von der Bewertung ausgenommen.',
    temperatureExcluded: 'Die Temperatur wurde von der Bewertung ausgenommen.',
    sessionExcluded: 'Mindestens eine Messfahrt ist von diesen Werten ausgeschlossen.',
    uncalibrated: 'Die Steifigkeitswerte sind nicht kalibriert. Sie sind kein Maß für die Dichte.',
  },
  evaluation: {
    emptyTitle: 'Keine Steifigkeitswerte',
    emptyMessage:
      'Der Verlauf braucht Übergänge mit Vibration und eine Walze, die die Steifigkeit misst.',
    changeMap: 'Zuwachskarte',
    changeMapHint: 'Den Zuwachs jeder Zelle ansehen',
    meanChange: 'Mittlerer Steifigkeitszuwachs',
    minChange: 'Minimum',
    maxChange: 'Maximum',
    lastPassChange: 'Zuletzt',
    pass: 'Übergang',
    change: 'Zuwachs',
    area: 'Fläche',
  },
  cell: {
    hint: 'Für Werte tippen',
    notCovered: 'Diese Stelle wurde nicht gewalzt oder liegt außerhalb des Prüfloses.',
    passes: '{{passCount}} (Soll {{targetPasses}})',
    firstStiffness: 'Erste Steifigkeit',
    lastStiffness: 'Letzte Steifigkeit',
    totalChange: 'Zuwachs gesamt',
    lastPassChange: 'Zuwachs zuletzt',
    evaluatedTemperature: 'Bewertete Temp.',
    lastTemperature: 'Letzte Temp.',
  },
  charts: {
    target: 'Soll {{value}}',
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
    excluded: 'Vom Ergebnis ausgeschlossen',
    exclude: 'Messfahrt ausschließen',
    reason: 'Grund',
    reasonHint: 'Der Bericht nennt diesen Grund. Die Messwerte bleiben erhalten.',
    confirmExclusion: 'Ausschließen',
    include: 'Wieder einbeziehen',
    end: 'Messfahrt beenden',
    endTitle: 'Messfahrt des anderen Geräts beenden?',
    endMessage:
      'Die letzten Daten stammen vom {{time}}. Beenden Sie sie nur, wenn diese Walze nicht mehr arbeitet. Später eintreffende Messwerte zählen trotzdem.',
    since: 'Seit {{start}}',
    gaps: 'Lücken',
    noGaps: 'Keine',
    damagedBlocks: 'Defekte Abschnitte',
    ignoredUnit: '{{unit}} (nicht verwendet)',
  },
};
