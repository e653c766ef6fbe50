import fc from 'fast-check';
import { MAX_IMPORT_BYTE_COUNT, readBoundaryFile } from './readBoundaryFile';

const CORNERS = [
  { lat: 48.2, lng: 11.4 },
  { lat: 48.2, lng: 11.4005 },
  { lat: 48.2005, lng: 11.4005 },
  { lat: 48.2005, lng: 11.4 },
];
const OTHER_CORNERS = CORNERS.map(({ lat, lng }) => ({ lat: lat + 0.5, lng }));

function readText(text, encoding = 'utf8') {
  return readBoundaryFile(Buffer.from(text, encoding));
}

function listBoundaries(text, encoding) {
  const result = readText(text, encoding);
  return result.candidates?.map(candidate => candidate.points) ?? result.problem;
}

function formatRows(formatRow, corners = CORNERS) {
  return corners.map(({ lat, lng }, index) => formatRow(lat, lng, index + 1)).join('\n');
}

function createRing(corners = CORNERS) {
  return [...corners, corners[0]].map(({ lat, lng }) => [lng, lat]);
}

const PLAIN_ROWS = formatRows((lat, lng) => `${lat},${lng}`);
const GERMAN_CSV = `Punkt;Länge;Breite\n${formatRows((lat, lng, number) => `Süd ${number};${lng};${lat}`).replaceAll('.', ',')}`;

describe('CSV', () => {
  test.each([
    ['a plain header', `latitude,longitude\n${PLAIN_ROWS}`],
    ['longitude first', `LON,LAT\n${formatRows((lat, lng) => `${lng},${lat}`)}`],
    ['semicolons and decimal commas', GERMAN_CSV],
    [
      'quoted decimal commas',
      `lat,lng\n${formatRows((lat, lng) => `"${lat}","${lng}"`).replaceAll('.', ',')}`,
    ],
    [
      'tabs and heights',
      `Nr\tLat (deg)\tLong (deg)\tHeight\n${formatRows((lat, lng, number) => `${number}\t${lat}\t${lng}\t512.345`)}`,
    ],
    ['aligned columns', `lat    lon\n${formatRows((lat, lng) => `${lat}   ${lng}`)}`],
    ['a byte order mark and CR LF', `\uFEFFlat,lng\n${PLAIN_ROWS}\n`.replaceAll('\n', '\r\n')],
    [
      'a title, empty rows and a footer',
      `Survey, lot 4\n\nlat,lng\n,\n${PLAIN_ROWS}\n\nExported 2027`,
    ],
    ['a row of units', `lat,lng\ndeg,deg\n${PLAIN_ROWS}`],
    [
      'scientific notation',
      `lat,lng\n${formatRows((lat, lng) => `${lat.toExponential(10)},${lng}`)}`,
    ],
    ['a closing point', `lat,lng\n${PLAIN_ROWS}\n48.2,11.4`],
    ['hemisphere letters', `lat,lng\n${formatRows((lat, lng) => `${lat}° N,E${lng}`)}`],
    ['hemisphere letters and no header', formatRows((lat, lng) => `${lng} E, ${lat} N`)],
    [
      'letters that contradict the header',
      `lat,lng\n${formatRows((lat, lng) => `${lng}E,${lat}N`)}`,
    ],
    [
      'a title that names the coordinates',
      `Format: lat,long\nLon,Lat\n${formatRows((lat, lng) => `${lng},${lat}`)}`,
    ],
    [
      'error columns before the coordinates',
      `Lat RMS,Lon RMS,Lat,Lon\n${formatRows((lat, lng) => `0.011,0.012,${lat},${lng}`)}`,
    ],
  ])('reads a file with %s', (_description, text) => {
    expect(listBoundaries(text)).toEqual([CORNERS]);
  });

  test.each([
    ['columns of their own', `Lat,NS,Lon,EW\n${formatRows((lat, lng) => `${lat},S,${lng},W`)}`],
    ['words after the values', formatRows((lat, lng, number) => `${number} ${lat} s ${lng} w 9.1`)],
    ['words before the values', formatRows((lat, lng, number) => `${number} S ${lat} W ${lng}`)],
    ['the header', `Latitude (S),Longitude (°W)\n${PLAIN_ROWS}`],
  ])('reads the hemispheres from %s', (_description, text) => {
    expect(listBoundaries(text)).toEqual([
      CORNERS.map(({ lat, lng }) => ({ lat: -lat, lng: -lng })),
    ]);
  });

  test('reads degrees, minutes and seconds that are separated by spaces', () => {
    const text = 'lat,lng\n33 30 00 S,70 45 00 W\n33 30 00 S,70 45 02 W\n33 30 02 S,70 45 02 W';

    expect(listBoundaries(text)[0][0]).toEqual({ lat: -33.5, lng: -70.75 });
  });

  test('names an unreadable first row of a file without a header', () => {
    expect(readText(`48.2o,11.4\n${PLAIN_ROWS}`).problem).toMatchObject({ lineNumber: 1 });
  });

  test('reads a file that a spreadsheet saved as Windows-1252', () => {
    expect(listBoundaries(GERMAN_CSV, 'latin1')).toEqual([CORNERS]);
  });

  test('reads degrees, minutes and seconds in the south and west', () => {
    const text = `lat;lng\n33°30'00"S;70°45'00"W\n33°30'00"S;70°45'02"W\n33°30'02"S;70°45'02"W`;

    expect(listBoundaries(text)[0][0]).toEqual({ lat: -33.5, lng: -70.75 });
  });

  test.each([
    ['no header', PLAIN_ROWS],
    ['an X and Y header', `X,Y\n${PLAIN_ROWS}`],
    [
      'point numbers and heights',
      formatRows((lat, lng, number) => `${number}, ${lat}, ${lng}, 12.345`),
    ],
    ['long point numbers', formatRows((lat, lng, number) => `2027010800${number},${lat},${lng}`)],
    [
      'a dated title',
      `Survey 08 01 2027\n${formatRows((lat, lng, number) => `${number} ${lat} ${lng}`)}`,
    ],
    ['a title with compass directions', `Lot 4 north side,East ramp\n${PLAIN_ROWS}`],
  ])('offers both column orders for %s', (_description, text) => {
    expect(listBoundaries(text).map(points => points[0])).toEqual([
      { lat: 48.2, lng: 11.4 },
      { lat: 11.4, lng: 48.2 },
    ]);
  });

  test('infers the column order from a longitude above 90', () => {
    expect(readText(formatRows((lat, lng) => `${lng + 100},${lat}`)).candidates).toMatchObject([
      { columnOrder: 'longitudeFirst' },
    ]);
  });

  test('splits polygons by their name column', () => {
    const text = [
      'lot,lat,lng',
      formatRows((lat, lng) => `A,${lat},${lng}`),
      formatRows((lat, lng) => `B,${lat},${lng}`, OTHER_CORNERS),
    ].join('\n');

    expect(listBoundaries(text)).toEqual([CORNERS, OTHER_CORNERS]);
  });

  test('names the line of an unreadable coordinate', () => {
    expect(readText(`lat,lng\n\n48.2o,11.4\n${PLAIN_ROWS}`).problem).toEqual({
      code: 'invalidRow',
      lineNumber: 3,
      text: '48.2o 11.4',
    });
  });

  test('names the line of a row of totals', () => {
    expect(readText(`lat,lng\n${PLAIN_ROWS}\n192.801,45.601`).problem).toMatchObject({
      code: 'distantRow',
      lineNumber: 6,
    });
  });

  test('refuses a comma that is both delimiter and decimal separator', () => {
    expect(readText(`lat,lng\n${PLAIN_ROWS.replaceAll('.', ',')}`).problem).toMatchObject({
      code: 'surplusColumns',
      lineNumber: 2,
    });
  });
});

describe('GeoJSON', () => {
  test.each([
    { type: 'Polygon', coordinates: [createRing()] },
    { type: 'LineString', coordinates: createRing() },
    { type: 'MultiPoint', coordinates: createRing() },
    {
      type: 'FeatureCollection',
      features: [
        { type: 'Feature', geometry: null },
        { type: 'Feature', geometry: { type: 'Polygon', coordinates: [createRing()] } },
      ],
    },
  ])('reads a $type', geoJson => {
    expect(listBoundaries(JSON.stringify(geoJson))).toEqual([CORNERS]);
  });

  test('offers each part of a MultiPolygon', () => {
    const geoJson = {
      type: 'MultiPolygon',
      coordinates: [[createRing()], [createRing(OTHER_CORNERS)]],
    };

    expect(listBoundaries(JSON.stringify(geoJson))).toEqual([CORNERS, OTHER_CORNERS]);
  });
});

test.each([
  [
    'UTM coordinates',
    'Easting,Northing\n678100.1,5341000.2\n678150.1,5341000.2\n678150.1,5341050.2',
    'projectedCoordinates',
  ],
  ['site grid coordinates', 'x,y\n0,0\n20,0\n20,35.5\n0,35.5', 'projectedCoordinates'],
  [
    'a polygon with a hole',
    JSON.stringify({ type: 'Polygon', coordinates: [createRing(), createRing()] }),
    'polygonWithHoles',
  ],
  ['packed angles', `Lat (DD.MMSS),Lon (DD.MMSS)\n${PLAIN_ROWS}`, 'packedAngles'],
  ['truncated JSON', '{"type": "Polygon", "coord', 'malformedFile'],
  ['truncated KML', '<kml><Placemark><Polygon>', 'malformedFile'],
  ['a KMZ archive', 'PK\u0003\u0004', 'archive'],
  ['an empty file', '', 'noCoordinates'],
])('refuses %s', (_description, text, code) => {
  expect(readText(text).problem).toEqual({ code });
});

test('refuses a file above the size limit', () => {
  expect(readBoundaryFile(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)).problem).toEqual({
    code: 'fileTooLarge',
  });
});

test('refuses a CSV above the point limit', () => {
  expect(readText(`lat,lng\n${`${PLAIN_ROWS}\n`.repeat(20_000)}`).problem).toMatchObject({
    boundaryProblem: 'tooManyPoints',
  });
});

test('reports a problem for arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 500 }), bytes => {
      expect(readBoundaryFile(bytes)).toHaveProperty('problem.code');
    }),
    { seed: 1 },
  );
});
