import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { NUMBER_LIMITS } from '../../../domain/recordLimits';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRepository } from '../../../hooks/useRecords';
import { CabSheet } from '../CabSheet';
import type { LaneSplit } from './laneSplit';

interface SplitLanesSheetProps {
  lotId: string;
  split: LaneSplit;
  onKeep: () => unknown;
  onClose: () => void;
}

export function SplitLanesSheet({
  lotId,
  split,
  onKeep,
  onClose,
}: SplitLanesSheetProps): ReactElement {
  const { t, formatter } = useLocalization();
  const repository = useRepository();
  const { drumWidthM, currentLaneWidthM, layout } = split;
  const maxLaneCount = NUMBER_LIMITS.laneCount.max;
  const minLaneWidthM = NUMBER_LIMITS.laneWidthM.min;

  // Does not start the recording: the driver first has to select one of the new lanes.
  function splitLanes(): void {
    repository.updateRecord('lots', lotId, layout);
    onClose();
  }

  return (
    <CabSheet title={t('live.lanes.split.title')} onClose={onClose}>
      <AppText color="muted">
        {t('live.lanes.split.message', {
          drumWidth: formatter.formatSetting(drumWidthM, 'width'),
          laneWidth: formatter.formatSetting(currentLaneWidthM, 'width'),
          share: formatter.formatPercent((100 * drumWidthM) / currentLaneWidthM),
        })}
      </AppText>
      {layout.laneCount <= maxLaneCount && layout.laneWidthM >= minLaneWidthM ? (
        <Button
          size="large"
          label={t('live.lanes.split.confirm', {
            laneCount: layout.laneCount,
            laneWidth: formatter.formatSetting(layout.laneWidthM, 'width'),
          })}
          onPress={splitLanes}
        />
      ) : (
        <AppText color="muted">
          {t('live.lanes.split.beyondLimits', {
            maxLaneCount,
            minLaneWidth: formatter.formatSetting(minLaneWidthM, 'width'),
          })}
        </AppText>
      )}
      <Button
        size="large"
        variant="secondary"
        label={t('live.lanes.split.keep')}
        onPress={onKeep}
      />
    </CabSheet>
  );
}
