import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/overlay/Sheet';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../theme/themes';
import { LaneButton } from './LaneButton';

interface LaneSelectorProps {
  laneCount: number;
  laneIndex: number;
  onSelect: (laneIndex: number) => void;
}

interface LaneGridProps extends LaneSelectorProps {
  buttonStyle: StyleProp<ViewStyle>;
}

export function LaneGrid({
  laneCount,
  laneIndex,
  onSelect,
  buttonStyle,
}: LaneGridProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <View role="radiogroup" style={tw`grow flex-row flex-wrap content-stretch gap-1`}>
      {Array.from({ length: laneCount }, (_, index) => (
        <LaneButton
          key={index}
          role="radio"
          aria-label={t('common.lane', { number: index + 1 })}
          aria-checked={index === laneIndex}
          isHighlighted={index === laneIndex}
          style={buttonStyle}
          onPress={() => onSelect(index)}>
          <AppText variant="title" color={index === laneIndex ? 'onPrimary' : 'text'}>
            {index + 1}
          </AppText>
        </LaneButton>
      ))}
    </View>
  );
}

/** For more lanes than fit in a row: the neighbours take one tap, any other lane two. */
export function LaneStepper({ laneCount, laneIndex, onSelect }: LaneSelectorProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const [isGridOpen, setIsGridOpen] = useState(false);

  function selectFromGrid(selectedIndex: number): void {
    setIsGridOpen(false);
    onSelect(selectedIndex);
  }

  return (
    <View style={tw`grow flex-row gap-1`}>
      <LaneButton
        aria-label={t('live.lanes.previous')}
        isDisabled={laneIndex === 0}
        style={tw`w-14 grow`}
        onPress={() => onSelect(laneIndex - 1)}>
        <Icon name="chevron-left" size={22} />
      </LaneButton>
      <LaneButton
        isHighlighted
        aria-label={t('live.lanes.select')}
        aria-valuetext={String(laneIndex + 1)}
        style={tw`w-28 grow px-1`}
        onPress={() => setIsGridOpen(true)}>
        <AppText variant="heading" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {t('common.lane', { number: laneIndex + 1 })}
        </AppText>
      </LaneButton>
      <LaneButton
        aria-label={t('live.lanes.next')}
        isDisabled={laneIndex >= laneCount - 1}
        style={tw`w-14 grow`}
        onPress={() => onSelect(laneIndex + 1)}>
        <Icon name="chevron-right" size={22} />
      </LaneButton>
      {isGridOpen && (
        <Sheet title={t('live.lanes.select')} onClose={() => setIsGridOpen(false)}>
          <LaneGrid
            laneCount={laneCount}
            laneIndex={laneIndex}
            onSelect={selectFromGrid}
            buttonStyle={tw`h-15 w-[18.8%]`}
          />
        </Sheet>
      )}
    </View>
  );
}
