import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Lot } from '../../../domain/records';
import { useLocalization } from '../../../hooks/useLocalization';
import { useLiveState, useRecorder } from '../../../hooks/useRecorder';
import { useTheme } from '../../../theme/themes';
import { useLiveLayout } from '../useLiveLayout';
import { useLaneIndex } from '../useLotRecording';
import { DistanceSheet } from './DistanceSheet';
import { LaneButton } from './LaneButton';
import { LaneGrid, LaneStepper } from './LaneSelector';

const DISTANCE_BUTTON_WIDTH = 96;

/** A touch target of 56 dp and its gap. */
const MIN_LANE_BUTTON_PITCH = 60;

function DistanceButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t, formatter } = useLocalization();
  const distance = useLiveState(state =>
    formatter.formatQuantity('distance', state.laneDistanceM, 0),
  );
  return (
    <LaneButton
      aria-label={t('live.lanes.distanceTitle')}
      aria-valuetext={distance}
      style={{ width: DISTANCE_BUTTON_WIDTH }}
      onPress={onPress}>
      <AppText variant="fieldLabel" color="muted" numberOfLines={1}>
        {t('live.lanes.distance')}
      </AppText>
      <AppText variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
        {distance}
      </AppText>
    </LaneButton>
  );
}

export function LaneControls({ lot }: { lot: Lot }): ReactElement {
  const { tw } = useTheme();
  const { controlsWidth, hasViewTabs } = useLiveLayout();
  const { selectLane } = useRecorder();
  const laneIndex = useLaneIndex(lot);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const laneCount = lot.laneCount ?? 1;
  const selectorProps = { laneCount, laneIndex, onSelect: selectLane };
  const hasRoomForAllLanes =
    laneCount * MIN_LANE_BUTTON_PITCH + DISTANCE_BUTTON_WIDTH <= controlsWidth;
  return (
    <View style={tw.style('flex-row gap-1', hasViewTabs && 'h-18')}>
      {hasRoomForAllLanes ? (
        <LaneGrid {...selectorProps} buttonStyle={tw`flex-1`} />
      ) : (
        <LaneStepper {...selectorProps} />
      )}
      <DistanceButton onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DistanceSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
