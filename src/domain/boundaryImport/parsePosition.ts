import type { LatLng } from '../geometry/types';
import { isValidPosition } from '../geometry/validateBoundary';
import { findColumnOrder, isFractionalCoordinate, parseCoordinate } from './parseCoordinate';

const MAX_TEXT_LENGTH = 100;

/**
 * Parses a latitude and a longitude, as map apps copy them. A comma or space can also be part of a
 * coordinate, so exactly one separator must split `text` into two. Returns null otherwise.
 */
export function parsePosition(text: string): LatLng | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const pairs = Array.from(text.matchAll(/[\s,;]+/g), ({ 0: separator, index }) => [
    text.slice(0, index),
    text.slice(index + separator.length),
  ]).filter(pair => pair.every(isFractionalCoordinate));
  if (pairs.length !== 1) {
    return null;
  }
  const [[firstText, secondText]] = pairs;
  const isSwapped = findColumnOrder(firstText, secondText) === 'longitudeFirst';
  const position = {
    lat: parseCoordinate(isSwapped ? secondText : firstText),
    lng: parseCoordinate(isSwapped ? firstText : secondText),
  };
  return isValidPosition(position) ? position : null;
}
