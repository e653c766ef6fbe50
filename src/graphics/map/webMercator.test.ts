import { convertScaleToZoomLevel, convertZoomLevelToScale } from './webMercator';

test('one dp spans 0.1493 m at zoom level 20 on the equator', () => {
  expect(1 / convertZoomLevelToScale(20, 0)).toBeCloseTo(0.1493, 4);
});

test('the same scale needs one zoom level less at a latitude of 60°', () => {
  expect(convertScaleToZoomLevel(convertZoomLevelToScale(18, 0), -60)).toBeCloseTo(17);
});
