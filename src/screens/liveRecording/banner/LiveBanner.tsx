import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MapButton } from '../../../components/map/MapButton';
import { createLotMask } from '../../../domain/grid/lotMask';
import type { Lot } from '../../../domain/records';
import { MAX_ACCURACY_M } from '../../../domain/sample';
import { useDelayedFlag } from '../../../hooks/useDelayedFlag';
import { useLocalization } from '../../../hooks/useLocalization';
import {
  useConnectionState,
  useLiveState,
  useRecorder,
  useRecorderState,
} from '../../../hooks/useRecorder';
import { useSetting } from '../../../hooks/useSetting';
import { useTheme } from '../../../theme/themes';
import { DistanceSheet } from '../lanes/DistanceSheet';
import { LanePrompt } from '../lanes/LanePrompt';
import { useTrainingRun } from '../training/useTrainingRun';
import { usePositionStatus, useRollerLocator } from '../useLotRecording';
import { CabBanner, type CabBannerAppearance } from './CabBanner';
import { selectBanner, type BannerKind } from './selectBanner';

/** Longer than a reversal beyond the end of a strip. */
const OUTSIDE_LOT_DELAY_MS = 10_000;

const BANNER_APPEARANCES: Record<BannerKind, CabBannerAppearance> = {
  otherLotActive: { severity: 'info', icon: 'circle-info' },
  remotelyEnded: { severity: 'error' },
  storageFull: { severity: 'error', icon: 'hard-drive' },
  interrupted: { severity: 'warning', icon: 'clock-rotate-left' },
  linkLost: { severity: 'error', icon: 'link-slash' },
  reconnecting: { severity: 'error', icon: 'link-slash' },
  manual: { severity: 'info', icon: 'pause', isCompact: true },
  searching: { severity: 'info', icon: 'satellite' },
  lost: { severity: 'error', icon: 'satellite' },
  poorAccuracy: { severity: 'warning', icon: 'satellite' },
  noMachineData: { severity: 'error', icon: 'wave-square' },
  drumJump: { severity: 'warning', icon: 'triangle-exclamation' },
  coldAsphalt: { severity: 'warning', icon: 'snowflake' },
  tooFast: { severity: 'warning', icon: 'gauge-high' },
  noFurtherGain: { severity: 'warning', icon: 'equals' },
  outsideLot: { severity: 'info', icon: 'draw-polygon' },
  outsideLane: { severity: 'info', icon: 'ruler-vertical' },
};

function useIsOutsideLot(lot: Lot): boolean {
  const { geometry, locateRoller } = useRollerLocator(lot);
  const mask = useMemo(() => createLotMask(lot, geometry), [lot, geometry]);
  const isOutside = useLiveState(state => {
    const pose = locateRoller(state);
    return pose !== null && !mask.findRegion(pose.point.x, pose.point.y).isInside;
  });
  return useDelayedFlag(isOutside, OUTSIDE_LOT_DELAY_MS);
}

function MessageBanner({ kind }: { kind: BannerKind }): ReactElement {
  const { t, formatter } = useLocalization();
  const { maxSpeedKmh } = useSetting('colorThresholds');
  const { dismissRemoteEnd } = useRecorder();
  const detail = t(`live.banner.${kind}.detail`, {
    maxAccuracy: formatter.formatQuantity('distance', MAX_ACCURACY_M, 0),
    maxSpeed: formatter.formatQuantity('speed', maxSpeedKmh),
  });
  return (
    <CabBanner title={t(`live.banner.${kind}.title`)} detail={detail} {...BANNER_APPEARANCES[kind]}>
      {kind === 'remotelyEnded' && (
        <MapButton icon="xmark" label={t('common.close')} onPress={dismissRemoteEnd} />
      )}
    </CabBanner>
  );
}

export function LiveBanner({ lot }: { lot: Lot }): ReactElement {
  const [isCorrectingDistance, setIsCorrectingDistance] = useState(false);
  const kind = selectBanner({
    ...useRecorderState(state => state),
    lotId: lot.id,
    mode: lot.mode,
    connectionStatus: useConnectionState(state => state.status),
    positionStatus: usePositionStatus(lot),
    expectsReadings: useConnectionState(state => state.machine?.dataSource === 'roller'),
    isOutsideLot: useIsOutsideLot(lot),
    isTrainingRun: useTrainingRun(lot.id) !== undefined,
  });
  return (
    <>
      {kind === 'lanePrompt' ? (
        <LanePrompt onCorrect={() => setIsCorrectingDistance(true)} />
      ) : (
        kind && <MessageBanner key={kind} kind={kind} />
      )}
      {isCorrectingDistance && <DistanceSheet onClose={() => setIsCorrectingDistance(false)} />}
    </>
  );
}

/** The banner on a panel that replaces the map. */
export function BannerOverlay({ lot }: { lot: Lot }): ReactElement {
  const { tw } = useTheme();
  return (
    <View pointerEvents="box-none" style={tw`absolute inset-2 items-start`}>
      <LiveBanner lot={lot} />
    </View>
  );
}
