export const boundary = {
  title: 'Boundary',
  draw: 'Set boundary',
  edit: 'Edit boundary',
  notSet: 'Draw it, walk its corners or import a file',
  map: 'Boundary map',
  cornerCount_one: '{{count}} corner',
  cornerCount_other: '{{count}} corners',
  addHint: 'Tap the map to add a corner. Tap a corner to move or remove it.',
  moveHint: 'Tap the new position of corner {{number}}.',
  undo: 'Undo',
  clear: 'Clear',
  removeCorner: 'Remove',
  import: 'Import',
  copy: 'Copy',
  copyTitle: 'Copy the boundary of a lot',
  addGpsCorner: 'Add GPS corner',
  waitingForGps: 'Waiting for GPS…',
  poorAccuracy: 'GPS accuracy is {{accuracy}}. A corner needs {{limit}} or better.',
  noOrigin: {
    title: 'Where is the lot?',
    message:
      'The map starts at your position. Without one, import the surveyor’s GeoJSON, KML or CSV file.',
  },
  allowLocation: 'Use my location',
  turnOnLocation: 'Turn on location',
  choosePolygon: 'Which outline is the lot?',
  chooseOrder: 'Which column comes first?',
  polygon: 'Outline {{number}}',
  columnOrder: { latitudeFirst: 'Latitude first', longitudeFirst: 'Longitude first' },
  position: 'Lat. {{lat}}, long. {{longitude}}',
  problem: {
    title: 'This file cannot be used',
    chooseAnother: 'Choose another file',
    fileTooLarge: 'The file is larger than {{max}} MB. Export only the lot’s outline.',
    archive: 'This is a compressed file, such as KMZ or Excel. Save it as KML or CSV.',
    malformedFile: 'The file is incomplete or is not valid GeoJSON or KML. Export it again.',
    noCoordinates:
      'No outline was found. Use a GeoJSON or KML polygon, or a CSV in UTF-8 with latitude and longitude columns.',
    tooManyPolygons: 'The file has more than {{max}} outlines. Export only those of this project.',
    projectedCoordinates:
      'The coordinates are not latitude and longitude; they look projected (UTM or a site grid). Export them in WGS 84 degrees.',
    polygonWithHoles:
      'The outline has a hole, and a lot cannot have one. Split the area into outlines without holes.',
    invalidRow: 'Line {{number}} has no readable latitude and longitude: “{{text}}”.',
    distantRow:
      'Line {{number}} lies far from all other corners: “{{text}}”. Correct or remove it.',
    surplusColumns:
      'Line {{number}} has more values than the header: “{{text}}”. With decimal commas, separate the columns with semicolons.',
  },
};
