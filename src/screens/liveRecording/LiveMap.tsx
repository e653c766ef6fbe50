import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CellDetails } from '../../components/CellDetails';
import { LotLoadStatus } from '../../components/map/LotLoader';
import { LotMap } from '../../components/map/LotMap';
import type { MapHandle } from '../../components/map/MapCanvas';
import { Sheet } from '../../components/overlay/Sheet';
import type { Point } from '../../domain/geometry/types';
import type { MapView } from '../../domain/grid/cellClasses';
import type { Lot } from '../../domain/records';
import type { RollerPose } from '../../graphics/map/rollerPose';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotCompaction } from '../../hooks/useLotCompaction';
import { useLiveState } from '../../hooks/useRecorder';
import { useTheme } from '../../theme/themes';
import { BannerOverlay, LiveBanner } from './banner/LiveBanner';
import { ProgressButton } from './ProgressButton';
import { useLotRecording, useRollerLocator } from './useLotRecording';

/** Keeps the last pose during a GPS or link loss, so that the map stays where the roller was. */
function useLastRollerPose(lot: Lot): RollerPose | null {
  const { locateRoller } = useRollerLocator(lot);
  const lastPoseRef = useRef<RollerPose | null>(null);
  const pose = locateRoller(useLiveState(state => state)) ?? lastPoseRef.current;
  useEffect(() => {
    lastPoseRef.current = pose;
  });
  return pose;
}

interface LiveMapProps {
  lot: Lot;
  view: MapView;
  hasLegend: boolean;
  extraButtons: ReactNode;
}

export function LiveMap({ lot, ...mapProps }: LiveMapProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { state, retryLoad } = useLotCompaction(lot.id);
  const isRecording = useLotRecording(lot.id)?.pauseReason === null;
  const roller = useLastRollerPose(lot);
  const mapRef = useRef<MapHandle>(null);
  const [selectedPoint, setSelectedPoint] = useState<Point | null>(null);

  useEffect(() => {
    if (isRecording) {
      mapRef.current?.startFollowing();
      setSelectedPoint(null);
    }
  }, [isRecording]);

  if (state.status !== 'ready') {
    return (
      <View style={tw`flex-1`}>
        <LotLoadStatus state={state} onRetry={retryLoad} />
        <BannerOverlay lot={lot} />
      </View>
    );
  }
  return (
    <>
      <LotMap
        {...mapProps}
        ref={mapRef}
        compaction={state.compaction}
        roller={roller}
        isFollowingInitially={isRecording}
        selectedPoint={selectedPoint}
        // While the roller works, a stray touch must not cover the screen with a sheet.
        onSelect={isRecording ? undefined : ({ point, cell }) => setSelectedPoint(cell && point)}
        topContent={
          <>
            <ProgressButton compaction={state.compaction} />
            <LiveBanner lot={lot} />
          </>
        }
      />
      {selectedPoint && (
        <Sheet title={t('live.cellDetails')} onClose={() => setSelectedPoint(null)}>
          <CellDetails compaction={state.compaction} point={selectedPoint} />
        </Sheet>
      )}
    </>
  );
}
