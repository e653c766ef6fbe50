import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeFrame } from '../../components/layout/Screen';
import { LotLegend } from '../../components/map/LotLegend';
import { MapViewButton, MapViewTabs } from '../../components/map/MapViewTabs';
import { MetricTiles } from '../../components/metrics/MetricTiles';
import type { MapView } from '../../domain/grid/cellClasses';
import type { Lot } from '../../domain/records';
import { listLiveMapViews } from '../../graphics/map/legend';
import { useAppServices } from '../../hooks/useAppServices';
import { useConnectionState, useLiveState } from '../../hooks/useRecorder';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { useTheme } from '../../theme/themes';
import { FlipDirectionButton } from './FlipDirectionButton';
import { LaneControls } from './lanes/LaneControls';
import { LiveHeader } from './LiveHeader';
import { LiveMap } from './LiveMap';
import { RecordingControls } from './RecordingControls';
import { HiddenMapPanel } from './training/HiddenMapPanel';
import { SoftSpotControls } from './training/SoftSpotControls';
import { useTrainingRun } from './training/useTrainingRun';
import { useLiveLayout } from './useLiveLayout';
import { useOtherActiveLotId } from './useLotRecording';

function useKeepAwake(): void {
  const { device } = useAppServices();
  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }, [device]),
  );
}

function LiveMetrics({ lot }: { lot: Lot }): ReactElement {
  const { paneWidth, isPaneTall } = useLiveLayout();
  return (
    <MetricTiles
      lot={lot}
      sample={useLiveState(state => state.sample)}
      stiffnessUnit={useConnectionState(state => state.machine?.stiffnessUnit ?? null)}
      layout={isPaneTall ? 'pane' : 'rows'}
      isFilling={paneWidth !== null}
    />
  );
}

function MapPanel({ lot }: { lot: Lot }): ReactElement {
  const layout = useLiveLayout();
  // On a phone the lane buttons take the row of the tabs.
  const hasViewTabs = layout.hasViewTabs && (lot.mode === 'area' || layout.hasLargeMap);
  const hasLegend = lot.mode === 'area' || !layout.isLow;
  const layer = useRecord('layers', lot.layerId);
  const [view, setView] = useState<MapView>('targets');
  const selectorProps = {
    views: listLiveMapViews(lot, layer.kind),
    value: view,
    onChange: setView,
  };
  return (
    <>
      <LiveMap
        lot={lot}
        view={view}
        hasLegend={hasLegend}
        extraButtons={
          <>
            {lot.mode === 'area' && <FlipDirectionButton />}
            {!hasViewTabs && (
              <MapViewButton {...selectorProps}>
                {!hasLegend && <LotLegend lot={lot} view={view} />}
              </MapViewButton>
            )}
          </>
        }
      />
      {hasViewTabs && <MapViewTabs {...selectorProps} />}
    </>
  );
}

/** Reads no sample itself: only the components that show live values subscribe to them. */
export function LiveRecordingScreen({ route }: RouteProps<'LiveRecording'>): ReactElement {
  const { tw } = useTheme();
  const { paneWidth, isPaneTall, isLow } = useLiveLayout();
  const lot = useRecord('lots', route.params.lotId);
  const trainingRun = useTrainingRun(lot.id);
  const otherLotId = useOtherActiveLotId(lot.id);
  const hasPane = paneWidth !== null;
  const isHeaderBesidePane = hasPane && !isPaneTall;
  useKeepAwake();

  return (
    <SafeFrame key={lot.id}>
      {!isHeaderBesidePane && <LiveHeader lot={lot} />}
      <View style={tw.style('flex-1 gap-2 pb-2', hasPane && 'flex-row')}>
        <View style={tw`flex-1`}>
          {isHeaderBesidePane && <LiveHeader lot={lot} />}
          <View style={tw.style('flex-1 gap-2 pl-3', !hasPane && 'pr-3')}>
            {trainingRun ? <HiddenMapPanel lot={lot} /> : <MapPanel lot={lot} />}
          </View>
        </View>
        <View
          style={[
            tw.style(
              'mr-3',
              isLow ? 'gap-1' : 'gap-2',
              !hasPane && 'ml-3',
              isHeaderBesidePane && 'pt-2',
            ),
            { width: paneWidth },
          ]}>
          {lot.mode === 'lane' && otherLotId === null && <LaneControls lot={lot} />}
          {trainingRun ? (
            <SoftSpotControls lot={lot} trainingRun={trainingRun} />
          ) : (
            <LiveMetrics lot={lot} />
          )}
          <RecordingControls lot={lot} />
        </View>
      </View>
    </SafeFrame>
  );
}
