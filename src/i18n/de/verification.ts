import type { verification as english } from '../en/verification';

export const verification: typeof english = {
  title: 'Nachweis',
  advisory: 'Hinweis',
  analysing: 'Prüflos wird ausgewertet…',
  status: {
    passed: 'Erfüllt',
    failed: 'Nicht erfüllt',
    flagged: 'Prüfen',
    notChecked: 'Nicht geprüft',
  },
  referenceKind: { plateLoadModulus: 'Verformungsmodul', density: 'Verdichtungsgrad' },
  checks: { title: 'Prüfungen' },
  method: {
    title: 'Arbeitsverfahren',
    finding: '{{actual}} des Prüfloses sind im Soll; gefordert sind {{required}}.',
    noLaneLength: 'Ohne Spurlänge ist unbekannt, welcher Anteil des Prüfloses im Soll ist.',
    rule: 'Mindestens {{required}} des gesamten Prüfloses müssen alle Sollwerte erreichen.',
  },
  gain: {
    title: 'Zuwachs',
    increased:
      'Der letzte Übergang änderte die Steifigkeit um {{change}}. Weitere Übergänge können noch helfen.',
    unchanged:
      'Der letzte Übergang änderte die Steifigkeit um {{change}}. Weitere Übergänge helfen nicht.',
    decreased:
      'Der letzte Übergang änderte die Steifigkeit um {{change}}. Die Schicht lockert sich möglicherweise auf.',
    notMeasured: 'Keine Stelle des Prüfloses hat Steifigkeitswerte aus zwei Übergängen.',
    rule: 'Der mittlere Zuwachs im letzten Übergang soll unter {{gain}} liegen. Ein Abfall um mehr als {{loosening}} deutet auf Auflockerung hin.',
  },
  weakAreas: {
    title: 'Schwachstellen',
    area: 'Fläche',
    minimum: 'Minimum',
    location: 'Lage',
    row: '{{area}}, min. {{minimum}}',
    none: 'Keine Schwachstellen.',
    found_one: '{{count}} Schwachstelle mit {{area}}.',
    found_other: '{{count}} Schwachstellen, zusammen {{area}}.',
    truncated: 'Die {{listedCount}} schwersten sind aufgeführt.',
    notMeasured: 'Diese Prüfung braucht eine Sollsteifigkeit und Steifigkeitswerte.',
    rule: 'Zusammenhängende Flächen ab {{area}} unter der Sollsteifigkeit, geordnet nach Fläche × Unterschreitung.',
  },
  calibration: {
    title: 'Kalibrierung',
    passed:
      'Die untere Steifigkeitsgrenze des Prüfloses, {{bound}}, erreicht den kalibrierten Sollwert von {{target}}.',
    failed:
      'Die untere Steifigkeitsgrenze des Prüfloses, {{bound}}, verfehlt den kalibrierten Sollwert von {{target}}.',
    problem: {
      tooFewSpotTests: '{{testCount}} von {{minTestCount}} nötigen Einzelprüfungen.',
      noVariance:
        'Die Einzelprüfungen unterscheiden sich nicht. Prüfen Sie weiche, mittlere und steife Stellen.',
      weakCorrelation:
        'Die Korrelation ist zu schwach: r beträgt {{correlation}}, nötig sind {{minCorrelation}}.',
      noRequiredValue: 'Der geforderte Referenzwert wurde nicht eingegeben.',
      targetNotPositive: 'Der geforderte Referenzwert ergibt keinen Sollwert über 0.',
    },
    rule: 'Ab {{minTestCount}} Einzelprüfungen und r ≥ {{minCorrelation}} muss die mittlere Steifigkeit − {{factor}} × Standardabweichung den kalibrierten Sollwert erreichen.',
    line: 'Ausgleichsgerade',
    correlation: 'Korrelation r',
    requiredValue: 'Geforderter Referenzwert',
    enterRequiredValue: 'Geforderten Wert eingeben',
    rollerTarget: 'Kalibrierter Sollwert',
    lowerBound: 'Mittel − {{factor}} × Abweichung',
  },
  spotTests: {
    title: 'Einzelprüfungen',
    count_one: '{{count}} Einzelprüfung',
    count_other: '{{count}} Einzelprüfungen',
    rollerValue: 'Walzenwert',
    outdated: 'Zählt nicht',
    outdatedHint:
      'Bearbeiten und speichern Sie eine Prüfung, damit sie mit dem aktuellen Walzenwert wieder zählt.',
    name: 'Einzelprüfung {{number}}',
    add: 'Neue Einzelprüfung',
    edit: 'Einzelprüfung bearbeiten',
    delete: 'Einzelprüfung löschen',
    deleteMessage: 'Die Kalibrierung wird dann ohne sie berechnet.',
    emptyTitle: 'Noch keine Einzelprüfungen',
    emptyMessage:
      'Prüfen Sie weiche, mittlere und steife Stellen, um die Walzenwerte auf Ihre Referenz zu beziehen.',
    locationHint: 'Tippen Sie auf die geprüfte Stelle.',
    usePosition: 'Mein Standort',
    noReading: 'Dort hat die Walze keine Steifigkeit gemessen. Wählen Sie eine gewalzte Stelle.',
  },
  adopt: {
    action: '{{target}} als Soll setzen',
    title: 'Kalibrierten Sollwert übernehmen?',
    message:
      'Die Sollsteifigkeit des Prüfloses wird {{target}}. Karte und Bewertung werden neu berechnet.',
    confirm: 'Sollwert übernehmen',
    done: 'Die Sollsteifigkeit ist jetzt {{target}}.',
  },
  rules: {
    title: 'Prüfregeln',
    requiredCompliance: 'Geforderter Anteil des Prüfloses im Soll',
    referenceKind: 'Referenzprüfung',
    referenceKindLocked: 'Zum Ändern löschen Sie zuerst die Einzelprüfungen.',
    plateLoadModulus: 'Lastplatte',
    density: 'Dichte',
    minSpotTestCount: 'Mindestanzahl',
    minCorrelation: 'Mindestwert für r',
    deviationFactor: 'Standardabweichungen unter dem Mittel',
    gainLimit: 'Kein weiterer Zuwachs unter',
    looseningLimit: 'Auflockerung ab einem Abfall von',
    minWeakArea: 'Kleinste aufgeführte Fläche',
    disclaimer: 'Die Vorgaben sind übliche Praxis. Gleichen Sie sie mit Ihrem Vertrag ab.',
    restoreDefaults: 'Zurücksetzen',
  },
};
