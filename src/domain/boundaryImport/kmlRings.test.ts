import { listKmlRings } from './kmlRings';

const TUPLES = ['11.4,48.2,0', '11.4005,48.2,0', '11.4005,48.2005,0', '11.4,48.2,0'];
const EXPECTED_POINTS = [
  { lat: 48.2, lng: 11.4 },
  { lat: 48.2, lng: 11.4005 },
  { lat: 48.2005, lng: 11.4005 },
  { lat: 48.2, lng: 11.4 },
];
const POLYGON = `<Polygon><gx:drawOrder>1</gx:drawOrder><outerBoundaryIs><LinearRing><coordinates>${TUPLES.join('\n')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
const OUTLINE = `<Placemark id="a"><name>Lot 4</name>${POLYGON}</Placemark>`;
const POINTS = TUPLES.map(
  tuple => `<Placemark><Point><coordinates>${tuple}</coordinates></Point></Placemark>`,
).join('');
const IMAGE_OVERLAY =
  '<GroundOverlay><LatLonBox><north>49</north><south>48</south><east>12</east><west>11</west></LatLonBox></GroundOverlay>';

function createKml(content) {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document xmlns:gx="http://www.google.com/kml/ext/2.2">${content}</Document></kml>`;
}

test.each([
  ['nested Folder elements', `<Folder><Folder>${OUTLINE}</Folder></Folder>`],
  ['spaces after the commas', OUTLINE.replaceAll(',', ', ')],
  ['a namespace prefix', OUTLINE.replace(/<(\/?)(?=\w+[ >])/g, '<$1kml:')],
  ['a second outline in a comment', `<!-- ${OUTLINE} -->${OUTLINE}`],
  ['corner points and an image overlay', IMAGE_OVERLAY + POINTS],
  ['an outline among 40,000 points', POINTS.repeat(10_000) + OUTLINE],
])('reads a file with %s', (_description, content) => {
  expect(listKmlRings(createKml(content))).toMatchObject([{ points: EXPECTED_POINTS }]);
});

test('each polygon of a MultiGeometry has the name of its placemark', () => {
  const content = OUTLINE.replace(POLYGON, `<MultiGeometry>${POLYGON.repeat(2)}</MultiGeometry>`);

  expect(listKmlRings(createKml(content))).toMatchObject([{ name: 'Lot 4' }, { name: 'Lot 4' }]);
});

test('an unreadable tuple is an error instead of a missing corner', () => {
  const content = OUTLINE.replace('48.2005', '48.2oo5');

  expect(() => listKmlRings(createKml(content))).toThrow('received 11.4005,48.2oo5,0');
});

test('refuses a file with too many tags', () => {
  expect(listKmlRings(createKml(OUTLINE.repeat(5000)))).toEqual({ code: 'tooManyElements' });
});
