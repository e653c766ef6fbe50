import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { GoogleMapProps } from '../../src/platform/googleMap';

const styles = StyleSheet.create({
  light: { backgroundColor: '#DDE8D4' },
  dark: { backgroundColor: '#22332E' },
  logo: { position: 'absolute', bottom: 4, left: 6, color: '#7B8794', fontSize: 18 },
});

/** A plain background whose tiles load at once. Its label marks the position of the Google logo. */
export function FakeGoogleMap({ isDark, onTilesLoaded }: GoogleMapProps): ReactElement {
  useEffect(() => onTilesLoaded(), [onTilesLoaded]);
  return (
    <View style={[StyleSheet.absoluteFill, isDark ? styles.dark : styles.light]}>
      <Text style={styles.logo}>Logo</Text>
    </View>
  );
}
