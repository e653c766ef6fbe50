import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button on the focused screen. The last mounted caller takes priority. */
export function useBackButton(onPress: () => void): void {
  const navigation = useNavigation();
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) {
      return false;
    }
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()).remove;
    }
  }, []);
}
