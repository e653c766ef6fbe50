import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { LotMap } from '../../components/map/LotMap';
import type { MapHandle } from '../../components/map/MapCanvas';
import { MapSplit } from '../../components/results/MapSplit';
import { PendingResult } from '../../components/results/PendingResult';
import { listSpotTestMarkers, listWeakAreaMarkers } from '../../components/results/resultMarkers';
import { Tabs } from '../../components/Tabs';
import { findWeakAreas } from '../../domain/verification/weakAreas';
import { useLocalization } from '../../hooks/useLocalization';
import { useCellScan, useLotResults } from '../../hooks/useLotResults';
import { createSpotTestRows } from '../../report/figures/calibrationFigures';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { CalibrationTab } from './CalibrationTab';
import { ChecksTab } from './ChecksTab';
import { WeakAreasTab } from './WeakAreasTab';

const TAB_ICONS = {
  checks: 'clipboard-check',
  weakAreas: 'location-dot',
  calibration: 'scale-balanced',
} as const;

export type VerificationTab = keyof typeof TAB_ICONS;

interface VerificationTabsProps {
  compaction: LotCompaction;
  tab: VerificationTab;
  onTabChange: (tab: VerificationTab) => void;
}

export function VerificationTabs({
  compaction,
  tab,
  onTabChange,
}: VerificationTabsProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { tw } = useTheme();
  const navigation = useNavigation();
  const mapRef = useRef<MapHandle>(null);
  const results = useLotResults(compaction);
  const { result: weakAreas, progressRatio } = useCellScan(compaction, findWeakAreas);
  if (weakAreas === undefined) {
    return <PendingResult label={t('verification.analysing')} progressRatio={progressRatio} />;
  }

  const { lot, layerKind } = results;
  const choices = (Object.keys(TAB_ICONS) as VerificationTab[])
    .filter(value => value !== 'calibration' || layerKind === 'earthwork')
    .map(value => ({ value, icon: TAB_ICONS[value], label: t(`verification.${value}.title`) }));
  const markers =
    tab === 'calibration'
      ? listSpotTestMarkers(createSpotTestRows(results, localization), compaction.geometry)
      : listWeakAreaMarkers(weakAreas);

  return (
    <MapSplit
      stackedMapHeight={tab === 'weakAreas' ? 'half' : 'hidden'}
      map={<LotMap ref={mapRef} compaction={compaction} view="stiffness" markers={markers} />}
      tabs={<Tabs isStacked choices={choices} value={tab} onChange={onTabChange} />}
      footer={
        tab === 'calibration' && (
          <Button
            icon="plus"
            label={t('verification.spotTests.add')}
            onPress={() => navigation.navigate('SpotTestForm', { lotId: lot.id })}
            style={tw`flex-1`}
          />
        )
      }>
      {tab === 'checks' && <ChecksTab results={results} weakAreas={weakAreas} />}
      {tab === 'weakAreas' && (
        <WeakAreasTab
          lot={lot}
          weakAreas={weakAreas}
          onShowPoint={point => mapRef.current?.showPoint(point)}
        />
      )}
      {tab === 'calibration' && <CalibrationTab results={results} />}
    </MapSplit>
  );
}
