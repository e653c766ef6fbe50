import type { ReactElement } from 'react';
import { MapButton } from '../../components/map/MapButton';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useRecorder, useRecorderState } from '../../hooks/useRecorder';

/** Without gear data, the assumed front decides on which side of the antenna the drum is. */
export function FlipDirectionButton(): ReactElement | null {
  const { t } = useLocalization();
  const { flipDirection } = useRecorder();
  const isGearInferred = useRecorderState(state => state.isGearInferred);
  const hasAntennaOffset = useConnectionState(state => Boolean(state.machine?.antennaOffsetM));
  if (!isGearInferred || !hasAntennaOffset) {
    return null;
  }
  return (
    <MapButton icon="arrows-up-down" label={t('live.flipDirection')} onPress={flipDirection} />
  );
}
