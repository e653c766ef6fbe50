import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LatLng } from '../domain/geometry/types';
import { MAX_ACCURACY_M } from '../domain/sample';
import { useLocalization } from '../hooks/useLocalization';
import type { PhonePosition } from '../hooks/usePhonePosition';
import { useTheme } from '../theme/themes';
import { AppText } from './AppText';
import { Button } from './Button';

interface PositionButtonProps {
  label: string;
  position: PhonePosition;
  onSelect: (position: LatLng) => unknown;
}

/** Takes the current position once location is permitted and the fix is accurate enough. */
export function PositionButton({
  label,
  position: { fix, accessState, requestAccess },
  onSelect,
}: PositionButtonProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const appearance = { variant: 'tinted', icon: 'location-crosshairs' } as const;

  if (accessState !== null && accessState !== 'granted') {
    return (
      <Button
        {...appearance}
        label={t(accessState === 'denied' ? 'boundary.allowLocation' : 'boundary.turnOnLocation')}
        onPress={requestAccess}
      />
    );
  }
  const accuracy = formatter.formatAccuracy(fix?.accuracyM ?? null);
  const isInaccurate = fix !== null && fix.accuracyM > MAX_ACCURACY_M;
  return (
    <View style={tw`gap-1`}>
      {isInaccurate && (
        <AppText variant="caption" color="warning" style={tw`text-center`}>
          {t('boundary.poorAccuracy', {
            accuracy,
            limit: formatter.formatAccuracy(MAX_ACCURACY_M),
          })}
        </AppText>
      )}
      <Button
        {...appearance}
        aria-label={label}
        label={fix ? `${label} (±${accuracy})` : t('boundary.waitingForGps')}
        isDisabled={fix === null || isInaccurate}
        onPress={() => fix && onSelect({ lat: fix.lat, lng: fix.lng })}
      />
    </View>
  );
}
