import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import type { GoogleMapProps } from '../googleMap';

export function NativeGoogleMap({
  center,
  zoomLevel,
  isSatellite,
  isDark,
  onTilesLoaded,
}: GoogleMapProps): ReactElement {
  const colorScheme = isDark ? 'dark' : 'light';
  const camera = {
    center: { latitude: center.lat, longitude: center.lng },
    zoom: zoomLevel,
    heading: 0,
    pitch: 0,
  };
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        provider="google"
        style={StyleSheet.absoluteFill}
        // Android discards a `camera` that it receives before the first layout.
        initialCamera={camera}
        camera={camera}
        mapType={isSatellite ? 'satellite' : 'standard'}
        showsBuildings={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapLoaded={() => onTilesLoaded()}
      />
    </View>
  );
}
