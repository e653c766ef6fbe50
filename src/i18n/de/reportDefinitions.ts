import type { reportDefinitions as english } from '../en/reportDefinitions';

export const reportDefinitions: typeof english = {
  title: 'Begriffe',
  cell: {
    term: 'Zelle',
    text: 'Das Los ist in Quadrate von {{cellSize}} unterteilt. Eine Zelle gehört zum Los, wenn ihre Mitte innerhalb der Grenze liegt. Sie ist gewalzt, wenn die Bandage mit mindestens {{minSpeed}} über ihre Mitte fährt.',
  },
  segment: {
    term: 'Zelle',
    text: 'Jede Spur ist in Zellen von {{cellSize}} Länge unterteilt. Die Spur wird auf der Walze gewählt, die Strecke folgt aus Tempo und Zeit. Ist eine Spur breiter als die Bandage, zählt nur die Bandagenbreite als gewalzt.',
  },
  pass: {
    term: 'Übergang',
    text: 'Ein Übergang zählt, wenn die Bandage eine Zelle nach mindestens 2 Sekunden oder nach einem Richtungswechsel erneut walzt. Die beiden Bandagen einer Tandemwalze sind ein Übergang.',
  },
  stiffness: {
    term: 'Steifigkeit',
    text: 'Der Verdichtungsmesswert der Walze beim letzten Übergang mit gültigem Messwert. Der Wert 0 und Werte im statischen Betrieb sind ungültig. Steifigkeit ist keine Dichte.',
  },
  change: {
    term: 'Steifigkeitszuwachs',
    text: 'Die Differenz zwischen dem letzten und dem ersten gültigen Messwert einer Zelle, in Prozent des ersten. Dafür sind gültige Messwerte aus zwei Übergängen nötig.',
  },
  temperature: {
    term: 'Temperatur',
    text: 'Eine Zelle erfüllt das Soll, wenn der Übergang, der die geforderte Anzahl erreicht, oder ein späterer im Temperaturfenster liegt. Bis dahin wird ihre letzte Temperatur bewertet.',
  },
  shares: {
    term: 'Im Soll',
    text: 'Eine Zelle ist im Soll, wenn sie jedes Kriterium erfüllt. „{{lotCompliance}}“ ist Zellen im Soll ÷ alle Zellen. „{{coverage}}“ ist gewalzte Zellen ÷ alle Zellen. „{{compliance}}“ ist Zellen im Soll ÷ gewalzte Zellen. Alle drei sind abgerundet.',
  },
  statistics: {
    term: 'Statistik',
    text: 'Steifigkeit, Übergänge und Temperatur beziehen sich auf die gewalzten Zellen. Tempo, Frequenz, Amplitude und Sprung beziehen sich auf die Messungen während der Fahrt im Los, die letzten drei ohne statischen Betrieb. Pausen und Verbindungsausfälle zählen nicht zur Messdauer.',
  },
  notMeasured: {
    term: 'Nicht gemessen',
    text: 'Ein nicht gemessener Wert erscheint als „—“. Er erfüllt kein Soll und geht in keine Statistik ein.',
  },
  maps: {
    term: 'Karten',
    text: 'Sind Zellen für den Druck zu klein, zeigt eine Zellgruppe ihre schlechteste Klasse. Die Fläche je Klasse wird immer aus einzelnen Zellen berechnet. Farbklassen haben keinen Einfluss auf die Bewertung.',
  },
  positions: {
    term: 'Position und Zeit',
    text: 'Koordinaten sind Breite und Länge in WGS 84. Die Lagegenauigkeit ist der Median der Schätzwerte des Empfängers. Zeiten gelten in der Zeitzone {{timeZone}}.',
  },
  checksum: {
    term: 'Datenprüfsumme',
    text: 'Berichte mit gleicher Prüfsumme beruhen auf denselben Losdaten, Sollwerten, Messfahrten und Einzelprüfungen. Sie ist keine digitale Signatur.',
  },
  scope: {
    term: 'Geltung',
    text: 'Die Bewertung folgt den Sollwerten und Regeln in diesem Bericht. Sie bescheinigt keine Übereinstimmung mit einer Norm.',
  },
};
