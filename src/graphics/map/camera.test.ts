import {
  appendPan,
  appendPinch,
  MAX_SCALE,
  moveCamera,
  NO_MOTION,
  resolveViewport,
  zoomCamera,
} from './camera';
import { isPointVisible, toPlanePoint, toScreenPoint } from './viewport';

const FIT = { mode: 'fit' };
const FOLLOW = { mode: 'follow' };
const ORIGIN = { x: 0, y: 0 };
const FRAME = {
  size: { width: 400, height: 300 },
  contentBounds: { minX: 0, minY: 0, maxX: 6, maxY: 200 },
  followedPoint: { x: 1, y: 50 },
  isLaneMap: false,
  maxAutomaticScale: MAX_SCALE,
};

test('fits all of the content', () => {
  const viewport = resolveViewport(FIT, FRAME);
  expect(isPointVisible(viewport, ORIGIN)).toBe(true);
  expect(isPointVisible(viewport, { x: 6, y: 200 })).toBe(true);
});

test('has a finite viewport for a single point before the first layout', () => {
  const contentBounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  const { center, scaleX } = resolveViewport(FIT, {
    ...FRAME,
    contentBounds,
    size: { width: 0, height: 0 },
  });
  expect([center.x, center.y, 1 / scaleX].every(Number.isFinite)).toBe(true);
});

test('limits a fitted scale to maxAutomaticScale', () => {
  expect(resolveViewport(FIT, { ...FRAME, maxAutomaticScale: 0.5 }).scaleY).toBe(0.5);
});

test('keeps following after a zoom step', () => {
  const camera = zoomCamera(FOLLOW, FRAME, 2);
  const followedPoint = { x: 2, y: 80 };
  expect(resolveViewport(camera, { ...FRAME, followedPoint }).center).toEqual(followedPoint);
});

test('fits the content while there is no point to follow', () => {
  expect(resolveViewport(FOLLOW, { ...FRAME, followedPoint: null })).toEqual(
    resolveViewport(FIT, FRAME),
  );
});

test('stops zooming at MAX_SCALE', () => {
  expect(moveCamera(FIT, FRAME, appendPinch(NO_MOTION, 1e6, ORIGIN)).scale).toBe(MAX_SCALE);
});

test('keeps the content under the fingers through a combined pan and pinch', () => {
  const point = toPlanePoint(resolveViewport(FIT, FRAME), { x: 100, y: 80 });
  const motion = appendPinch(appendPan(NO_MOTION, { x: 30, y: -10 }), 3, { x: 130, y: 70 });

  const viewport = resolveViewport(moveCamera(FIT, FRAME, motion), FRAME);

  expect(toScreenPoint(viewport, point)).toEqual({ x: expect.closeTo(130), y: expect.closeTo(70) });
});

test('keeps the lanes across the full width through a pinch', () => {
  const frame = { ...FRAME, isLaneMap: true };
  const viewport = resolveViewport(
    moveCamera(FIT, frame, appendPinch(NO_MOTION, 4, ORIGIN)),
    frame,
  );
  expect([0, 6].map(x => toScreenPoint(viewport, { x, y: 0 }).x)).toEqual([
    expect.closeTo(62),
    expect.closeTo(328),
  ]);
});
