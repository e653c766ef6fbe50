import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/themes';
import { SIGNAL_THRESHOLDS_DBM } from './connectionModel';

const BAR_STEP_HEIGHT = 5;

export function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-end gap-1`}>
      <View style={tw`flex-row items-end gap-0.5`}>
        {SIGNAL_THRESHOLDS_DBM.map((thresholdDbm, barIndex) => (
          <View
            key={thresholdDbm}
            style={[
              tw.style('w-1.5 rounded-sm', rssiDbm >= thresholdDbm ? 'bg-success' : 'bg-outline'),
              { height: (barIndex + 1) * BAR_STEP_HEIGHT },
            ]}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted">{`${rssiDbm} dBm`}</AppText>
    </View>
  );
}
