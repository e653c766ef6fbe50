import type { Point } from './types';

/** Rotates counter-clockwise around the origin. */
export function rotatePoint({ x, y }: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
