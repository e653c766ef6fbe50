import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';
import { MAX_BOUNDARY_POINT_COUNT } from '../geometry/validateBoundary';
import { listGeoJsonRings } from './geoJsonRings';
import type { ImportedRing, ImportProblem } from './types';

/** Without a JIT, the XML parser needs about a second for this many tags. */
const MAX_TAG_COUNT = 20 * MAX_BOUNDARY_POINT_COUNT;
const COMMENT = /<!--[\s\S]*?(-->|$)/g;
const PLACEMARK = /<Placemark[\s>][\s\S]*?(<\/Placemark\s*>|$)/g;
const OUTLINE_TAG = /<(LinearRing|LineString)[\s>]/;
const COORDINATE_TUPLE = /^[+-]?\d*\.?\d+(e[+-]?\d+)?,[+-]?\d*\.?\d+(e[+-]?\d+)?(,[^,]*)?$/i;
const MAX_TUPLE_LENGTH = 100;

/** togeojson drops a tuple that it cannot read, which would remove a corner without notice. */
function normalizeCoordinates(element: Element): void {
  const text = (element.textContent ?? '').trim().replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  const invalidTuple = text
    .split(' ')
    .find(tuple => tuple.length > MAX_TUPLE_LENGTH || !COORDINATE_TUPLE.test(tuple));
  if (invalidTuple) {
    throw new SyntaxError(`tuple must be longitude,latitude[,altitude], received ${invalidTuple}`);
  }
  element.textContent = text;
}

function parsePlacemarks(placemarks: string[], namespaces: string): ImportedRing[] | ImportProblem {
  const xml = `<kml ${namespaces}>${placemarks.join('')}</kml>`;
  if (xml.split('<').length > MAX_TAG_COUNT) {
    return { code: 'tooManyElements' };
  }
  const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
  Array.from(document.getElementsByTagName('coordinates')).forEach(normalizeCoordinates);
  return listGeoJsonRings(kml(document));
}

/**
 * A survey has thousands of points beside a few outlines, so only the placemarks that can form the
 * boundary reach the XML parser. Throws on malformed KML.
 */
export function listKmlRings(text: string): ImportedRing[] | ImportProblem {
  const xml = text.replace(COMMENT, '').replace(/<(\/?)kml:/g, '<$1');
  if (!/<\/kml\s*>/.test(xml)) {
    throw new SyntaxError('text has no closing kml tag');
  }
  const declarations = new Set(xml.match(/xmlns:[\w.-]+/g));
  const namespaces = Array.from(declarations, name => `${name}="urn:${name}"`).join(' ');
  const placemarks: string[] = xml.match(PLACEMARK) ?? [];
  const outlines = placemarks.filter(placemark => OUTLINE_TAG.test(placemark));
  const rings = parsePlacemarks(outlines, namespaces);
  return Array.isArray(rings) && rings.length === 0
    ? parsePlacemarks(placemarks, namespaces)
    : rings;
}
