import { render, screen } from '@testing-library/react-native';
import { NativeGoogleMap } from '../../src/platform/native/NativeGoogleMap';

jest.mock('react-native-maps', () => 'MapView');

const PROPS = {
  center: { lat: 50, lng: 8 },
  zoomLevel: 18.5,
  isSatellite: false,
  isDark: false,
  onTilesLoaded: jest.fn(),
};
const CAMERA = { center: { latitude: 50, longitude: 8 }, zoom: 18.5, heading: 0, pitch: 0 };

const getMapView = () => screen.UNSAFE_getByType('MapView');

beforeEach(() => {
  render(<NativeGoogleMap {...PROPS} />);
});

test('creates a Google map with a complete initial camera', () => {
  expect(getMapView().props).toMatchObject({ provider: 'google', initialCamera: CAMERA });
});

test('moves the camera without recreating the map', () => {
  const mapView = getMapView();

  screen.rerender(<NativeGoogleMap {...PROPS} zoomLevel={17} />);

  expect(mapView.props.camera).toEqual({ ...CAMERA, zoom: 17 });
});

test('recreates the map for another theme, which Android reads only once', () => {
  const lightMapView = getMapView();

  screen.rerender(<NativeGoogleMap {...PROPS} isDark />);

  expect(getMapView() === lightMapView).toBe(false);
  expect(getMapView().props.userInterfaceStyle).toBe('dark');
});

test('reports loaded tiles', () => {
  getMapView().props.onMapLoaded();

  expect(PROPS.onTilesLoaded).toHaveBeenCalledTimes(1);
});
