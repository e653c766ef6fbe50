import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { Banner } from '../../components/Banner';
import { NumberField } from '../../components/forms/NumberField';
import { ScrollContent } from '../../components/layout/Screen';
import { LotMap } from '../../components/map/LotMap';
import { PositionButton } from '../../components/PositionButton';
import { MapSplit } from '../../components/results/MapSplit';
import { listSpotTestMarkers } from '../../components/results/resultMarkers';
import { findCellAt } from '../../domain/grid/cellLookup';
import type { Lot, LotLocation } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { usePhonePosition } from '../../hooks/usePhonePosition';
import { useChildRecords } from '../../hooks/useRecords';
import { createSpotTestRows, REFERENCE_UNITS } from '../../report/figures/calibrationFigures';
import { formatLocation } from '../../report/figures/formatLocation';
import { formatStiffness } from '../../report/figures/limitFormatting';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';

export interface SpotTestDraft {
  location: LotLocation | null;
  /** Taken when the location is set, so that later passes do not change the pair. */
  rollerValue: number | null;
  referenceValue: number | null;
}

interface LocationBannerProps {
  lot: Lot;
  draft: SpotTestDraft;
  hasSubmitFailed: boolean;
}

function LocationBanner({ lot, draft, hasSubmitFailed }: LocationBannerProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  if (draft.location === null) {
    const tone = hasSubmitFailed ? 'error' : 'info';
    return <Banner tone={tone} message={t('verification.spotTests.locationHint')} />;
  }
  if (draft.rollerValue === null) {
    return <Banner tone="error" message={t('verification.spotTests.noReading')} />;
  }
  const rollerValue = formatStiffness(draft.rollerValue, lot, formatter);
  return (
    <Banner
      tone="success"
      icon="location-dot"
      message={`${t('verification.spotTests.rollerValue')}: ${rollerValue}`}
      detail={formatLocation(draft.location, localization)}
    />
  );
}

function PhonePositionButton({
  onSelect,
}: {
  onSelect: (location: LotLocation) => void;
}): ReactElement {
  const { t } = useLocalization();
  const position = usePhonePosition();
  return (
    <PositionButton
      label={t('verification.spotTests.usePosition')}
      position={position}
      onSelect={onSelect}
    />
  );
}

interface SpotTestFieldsProps {
  compaction: LotCompaction;
  spotTestId: string;
  draft: SpotTestDraft;
}

export function SpotTestFields({
  compaction,
  spotTestId,
  draft,
}: SpotTestFieldsProps): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const locationField = useField('location');
  const rollerValueField = useField('rollerValue');
  const { lot, geometry } = compaction;
  const { referenceKind } = lot.verificationRules;
  const spotTests = useChildRecords('spotTests', lot.id);
  const markers = listSpotTestMarkers(
    createSpotTestRows({ lot, spotTests }, localization),
    geometry,
  );

  function setLocation(location: LotLocation): void {
    const cell = findCellAt(compaction, geometry.projectLocation(location));
    rollerValueField.input.onChange(cell?.lastStiffness ?? null);
    locationField.input.onChange(location);
  }

  return (
    <MapSplit
      stackedMapHeight="remaining"
      map={
        <LotMap
          compaction={compaction}
          view="stiffness"
          markers={markers.filter(marker => marker.key !== spotTestId)}
          selectedPoint={draft.location && geometry.projectLocation(draft.location)}
          onSelect={({ location }) => setLocation(location)}
        />
      }>
      <ScrollContent contentContainerStyle={tw`gap-2 pb-0`}>
        <LocationBanner
          lot={lot}
          draft={draft}
          hasSubmitFailed={locationField.meta.submitFailed ?? false}
        />
        <NumberField
          name="referenceValue"
          label={localization.t(`verification.referenceKind.${referenceKind}`)}
          unit={REFERENCE_UNITS[referenceKind]}
        />
        {lot.mode === 'area' && <PhonePositionButton onSelect={setLocation} />}
      </ScrollContent>
    </MapSplit>
  );
}
