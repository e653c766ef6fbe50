import type { boundary as english } from '../en/boundary';

export const boundary: typeof english = {
  title: 'Grenze',
  draw: 'Grenze festlegen',
  edit: 'Grenze bearbeiten',
  notSet: 'Zeichnen, Ecken abgehen oder Datei importieren',
  map: 'Karte der Grenze',
  cornerCount_one: '{{count}} Ecke',
  cornerCount_other: '{{count}} Ecken',
  addHint: 'Tippen setzt eine Ecke. Eine angetippte Ecke lässt sich verschieben oder entfernen.',
  moveHint: 'Tippen Sie auf die neue Lage von Ecke {{number}}.',
  undo: 'Rückgängig',
  clear: 'Leeren',
  removeCorner: 'Entfernen',
  import: 'Import',
  copy: 'Kopieren',
  copyTitle: 'Grenze eines Loses übernehmen',
  addGpsCorner: 'GPS-Ecke',
  coordinates: {
    action: 'Eingeben',
    title: 'Ecke nach Koordinaten',
    label: 'Breite, Länge',
    hint: 'Aus dem Plan oder einer Karten-App, zum Beispiel 48.20015, 11.40032.',
    invalid: 'Geben Sie Breite und Länge in Grad ein, zum Beispiel 48.20015, 11.40032.',
    submit: 'Ecke setzen',
  },
  waitingForGps: 'Warten auf GPS…',
  poorAccuracy: 'Die GPS-Genauigkeit beträgt {{accuracy}}. Nötig sind {{limit}} oder besser.',
  noOrigin: {
    title: 'Wo liegt das Los?',
    message:
      'Die Karte beginnt an Ihrem Standort. Im Büro geben Sie die Koordinaten einer Ecke ein oder importieren die Datei der Vermessung.',
  },
  allowLocation: 'Standort verwenden',
  turnOnLocation: 'Ortung einschalten',
  choosePolygon: 'Welcher Umriss ist das Los?',
  chooseOrder: 'Welche Spalte steht zuerst?',
  polygon: 'Umriss {{number}}',
  columnOrder: { latitudeFirst: 'Breite zuerst', longitudeFirst: 'Länge zuerst' },
  position: 'Breite {{lat}}, Länge {{longitude}}',
  problem: {
    title: 'Diese Datei ist nicht verwendbar',
    chooseAnother: 'Andere Datei wählen',
    fileTooLarge: 'Die Datei ist größer als {{max}} MB. Exportieren Sie nur den Umriss des Loses.',
    archive: 'Die Datei ist komprimiert, etwa KMZ oder Excel. Speichern Sie sie als KML oder CSV.',
    malformedFile:
      'Die Datei ist unvollständig oder kein gültiges GeoJSON oder KML. Exportieren Sie sie erneut.',
    noCoordinates:
      'Kein Umriss gefunden. Verwenden Sie ein GeoJSON- oder KML-Polygon oder eine CSV-Datei in UTF-8 mit den Spalten Breite und Länge.',
    tooManyPolygons:
      'Die Datei hat mehr als {{max}} Umrisse. Exportieren Sie nur die dieses Projekts.',
    tooManyElements: 'Die Datei hat zu viele Objekte. Exportieren Sie nur den Umriss des Loses.',
    packedAngles: 'Die Koordinaten haben das Format GG.MMSS. Exportieren Sie sie in Dezimalgrad.',
    projectedCoordinates:
      'Die Koordinaten sind nicht Breite und Länge, sondern wohl projiziert (UTM oder Baustellennetz). Exportieren Sie sie in Grad (WGS 84).',
    polygonWithHoles:
      'Der Umriss hat eine Aussparung, die ein Los nicht haben kann. Teilen Sie die Fläche in Umrisse ohne Aussparung.',
    invalidRow: 'Zeile {{number}} enthält keine lesbare Breite und Länge: „{{text}}“.',
    distantRow:
      'Zeile {{number}} liegt weit entfernt von allen anderen Ecken: „{{text}}“. Korrigieren oder entfernen Sie sie.',
    surplusColumns:
      'Zeile {{number}} hat mehr Werte als die Kopfzeile: „{{text}}“. Trennen Sie die Spalten bei Dezimalkommas mit Semikolons.',
  },
};
