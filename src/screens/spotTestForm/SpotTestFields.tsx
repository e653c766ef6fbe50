import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useField, useForm } from 'react-final-form';
import { Banner } from '../../components/Banner';
import { NumberField } from '../../components/forms/NumberField';
import { ScrollContent } from '../../components/layout/Screen';
import { LotMap } from '../../components/map/LotMap';
import { PositionButton } from '../../components/PositionButton';
import { DownloadBanner } from '../../components/results/DownloadBanner';
import { MapSplit } from '../../components/results/MapSplit';
import { listSpotTestMarkers } from '../../components/results/resultMarkers';
import type { Lot, LotLocation } from '../../domain/records';
import { readRollerValue, type RollerReading } from '../../domain/verification/spotTests';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotResults } from '../../hooks/useLotResults';
import { usePhonePosition } from '../../hooks/usePhonePosition';
import { createSpotTestRows, REFERENCE_UNITS } from '../../report/figures/calibrationFigures';
import { formatLocation } from '../../report/figures/formatLocation';
import { formatStiffness } from '../../report/figures/limitFormatting';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';

/** The reading is taken when the location is set, so that later passes do not change the pair. */
export interface SpotTestDraft extends RollerReading {
  location: LotLocation | null;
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
  const form = useForm<SpotTestDraft>();
  const { lot, geometry } = compaction;
  const { referenceKind } = lot.verificationRules;
  const { spotTests } = useLotResults(compaction);
  const isOutdated = spotTests.some(spotTest => spotTest.id === spotTestId && spotTest.isOutdated);
  const markers = listSpotTestMarkers(
    createSpotTestRows({ lot, spotTests }, localization),
    geometry,
  );

  function setLocation(location: LotLocation): void {
    const { rollerValue, sessionIds } = readRollerValue(compaction, location);
    form.batch(() => {
      form.change('location', location);
      form.change('rollerValue', rollerValue);
      form.change('sessionIds', sessionIds);
    });
  }

  const refreshReading = useEffectEvent(() => draft.location && setLocation(draft.location));
  useEffect(() => {
    if (isOutdated) {
      refreshReading();
    }
  }, [isOutdated]);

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
        <DownloadBanner lotId={lot.id} />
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
