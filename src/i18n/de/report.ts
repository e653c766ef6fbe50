import type { report as english } from '../en/report';
import { reportDefinitions } from './reportDefinitions';

export const report: typeof english = {
  languageTag: 'de',
  title: 'Verdichtungsbericht',
  draft: 'Entwurf',
  revision: 'Revision {{number}}',
  trainingLabel: 'Schulungslos · nicht zur Abnahme',
  page: 'Seite {{pageNumber}} von {{pageCount}}',
  checksum: 'Rollmap · Datenprüfsumme {{digest}}',
  continued: '{{title}} (Fortsetzung)',
  notesReference: 'Für dieses Ergebnis gelten die Hinweise auf Seite 2.',
  incomplete: 'Unvollständig: Ein Teil der Messungen lag auf diesem Gerät noch nicht vor.',
  number: 'Nr.',
  recording: 'Aufzeichnung',
  regression: 'Regression',
  stiffnessEvaluation: 'Auswertung der Steifigkeit',
  sessions: 'Messfahrten und Maschinen',
  excludedSession: 'Ausgeschlossen: {{reason}}',
  identity: {
    client: 'Auftraggeber',
    site: 'Baustelle',
    layer: 'Schicht',
    material: 'Material',
    extent: 'Losgröße',
    period: 'Gewalzt am',
    machine: 'Maschine',
    author: 'Erstellt von',
  },
  criteria: {
    criterion: 'Kriterium',
    requirement: 'Sollwert',
    share: 'Erfüllt auf gewalzter Fläche',
  },
  signature: {
    contractor: 'Auftragnehmer',
    client: 'Auftraggeber',
    hint: 'Name, Datum, Unterschrift',
  },
  checks: { check: 'Prüfung', finding: 'Befund und angewandte Regel', status: 'Ergebnis' },
  map: {
    title: 'Karten',
    north: 'N',
    targetMissed: 'Soll verfehlt',
    tooFewPasses: 'Übergänge fehlen',
    omitted: 'Nicht gemessen und daher ohne Karte: {{viewNames}}.',
    notRolled: 'Nicht gewalzt',
    weakArea: 'Schwachstelle',
    spotTest: 'Einzelprüfung',
    laneDistances: 'Strecke ab der Startlinie. Spurbreiten nicht maßstäblich.',
    stripDistances: 'Strecke entlang des Loses ab {{location}}',
  },
  boundary: { title: 'Losgrenze', corner: 'Ecke', coordinates: 'Breite, Länge' },
  remarks: { title: 'Bemerkungen', project: 'Projektnotizen' },
  definitions: reportDefinitions,
  screen: {
    title: 'Bericht',
    preview: 'Vorschau',
    previewLabel: 'Vorschau des Berichts',
    pastReports: 'Bisherige Berichte',
    pastReportsTab: 'Berichte ({{reportCount}})',
    create: 'PDF erstellen und teilen',
    creating: 'PDF wird erstellt…',
    buildingPreview: 'Vorschau wird erstellt…',
    stillRecording: 'Die Aufzeichnung läuft noch. Enthalten ist nur die bisherige Arbeit.',
  },
  list: {
    emptyTitle: 'Noch keine Berichte',
    emptyMessage:
      'Jedes erstellte PDF bleibt hier mit seiner Revisionsnummer erhalten und wird in Ihr Konto hochgeladen.',
    outdated: 'Veraltet',
    outdatedHint: 'Die Daten des Loses haben sich seitdem geändert.',
    uploadState: {
      pending: 'Upload ausstehend',
      uploaded: 'Hochgeladen',
      failed: 'Upload fehlgeschlagen',
    },
    failure: {
      fileMissing:
        'Das PDF ist nicht mehr auf diesem Gerät. Erstellen Sie einen neuen Bericht und löschen Sie diesen.',
      fileTooLarge:
        'Das PDF ist größer als {{sizeMb}} MB und bleibt auf diesem Gerät. Teilen Sie es, um eine Kopie zu sichern.',
      otherDevice:
        'Das Gerät, das diesen Bericht erstellt hat, konnte ihn nicht hochladen. Teilen Sie ihn von dort oder erstellen Sie einen neuen.',
    },
    actions: 'Aktionen für Revision {{number}}',
    shareRevision: 'Revision {{number}} teilen',
    share: 'Teilen',
    delete: 'Bericht löschen',
    deleteTitle: 'Revision {{number}} löschen?',
    deleteMessage:
      'Das PDF wird von allen Ihren Geräten gelöscht. Die Aufzeichnung und bereits geteilte Kopien bleiben erhalten.',
    notUploaded: 'Das Gerät, das diesen Bericht erstellt hat, hat ihn noch nicht hochgeladen.',
    downloadFailed:
      'Der Bericht konnte nicht geladen werden. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    signInRequired: 'Melden Sie sich erneut an, um diesen Bericht zu laden.',
  },
  export: {
    title: 'Daten exportieren',
    hint: 'Exporte verwenden immer metrische Einheiten, UTC und englische Spaltennamen.',
    emptyTitle: 'Noch nichts zu exportieren',
    emptyMessage:
      'Zeichnen Sie dieses Los zuerst auf. Danach können Sie hier Messungen und Zellen exportieren.',
    writing: 'Datei wird geschrieben…',
    csv: {
      title: 'Messungen',
      description:
        'Eine Zeile je Messung mit Zeit, Position und allen Maschinenwerten. Ausgeschlossene Messfahrten sind markiert.',
      size_one: 'CSV · {{formattedCount}} Zeile',
      size_other: 'CSV · {{formattedCount}} Zeilen',
      action: 'CSV teilen',
    },
    geojson: {
      title: 'Kartenzellen',
      description:
        'Ein Quadrat je gewalzter Zelle mit Übergängen, Steifigkeit, Temperatur und der Angabe, ob sie im Soll ist.',
      laneDescription:
        'Jede gewalzte Zelle mit Spur, Strecke und Werten. Lose mit Spuren haben keine Koordinaten, daher haben die Zellen keine Form auf einer Karte.',
      size_one: 'GeoJSON · {{formattedCount}} Zelle',
      size_other: 'GeoJSON · {{formattedCount}} Zellen',
      action: 'GeoJSON teilen',
    },
  },
};
