import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useLocalization } from '../../../hooks/useLocalization';
import { useLiveState, useRecorder } from '../../../hooks/useRecorder';
import { useTheme } from '../../../theme/themes';
import { CabBanner } from '../banner/CabBanner';

/** The distance is integrated from the speed, so it can be wrong after any gap in the data. */
export function LanePrompt({ onCorrect }: { onCorrect: () => void }): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const { confirmLaneDistance } = useRecorder();
  const distance = useLiveState(state =>
    formatter.formatQuantity('distance', state.laneDistanceM, 0),
  );
  const buttonProps = { variant: 'secondary', style: tw`min-w-14 px-1` } as const;
  return (
    <CabBanner severity="warning" title={t('live.lanes.prompt', { distance })}>
      <Button
        {...buttonProps}
        label={t('live.lanes.confirmDistance')}
        onPress={confirmLaneDistance}
      />
      <Button {...buttonProps} label={t('live.lanes.correctDistance')} onPress={onCorrect} />
    </CabBanner>
  );
}
