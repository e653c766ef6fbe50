import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChartCard } from '../../components/charts/ChartCard';
import { ScrollContent } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { ValueRow } from '../../components/ValueRow';
import type { Calibration } from '../../domain/verification/calibration';
import { verifyLot } from '../../domain/verification/verifyLot';
import { layoutCalibrationChart } from '../../graphics/charts/calibrationChart';
import { useLocalization } from '../../hooks/useLocalization';
import {
  createCalibrationFigures,
  describeCalibration,
  formatReferenceValue,
} from '../../report/figures/calibrationFigures';
import type { LotResults } from '../../report/figures/types';
import { useTheme } from '../../theme/themes';
import type { Tone } from '../../theme/tokens';
import { AdoptTargetButton } from './AdoptTargetButton';
import { SpotTestList } from './SpotTestList';

function getCalibrationTone(calibration: Calibration): Tone {
  if (!calibration.isUsable) {
    return 'info';
  }
  return calibration.isPassed ? 'success' : 'error';
}

export function CalibrationTab({ results }: { results: LotResults }): ReactElement | null {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { calibration } = verifyLot(results);
  if (calibration === null) {
    return null;
  }

  const { lot } = results;
  const { referenceKind, requiredReferenceValue } = lot.verificationRules;
  const { figures, spotTestRows } = createCalibrationFigures(results, localization);
  const hasOutdatedTests = results.spotTests.some(spotTest => spotTest.isOutdated);
  const requirement =
    requiredReferenceValue === null
      ? t('verification.calibration.enterRequiredValue')
      : t('result.target.atLeast', {
          value: formatReferenceValue(requiredReferenceValue, lot, formatter),
        });
  return (
    <ScrollContent>
      <Banner
        tone={getCalibrationTone(calibration)}
        message={describeCalibration(calibration, results, localization)}
        detail={hasOutdatedTests ? t('result.notes.outdatedSpotTests') : undefined}
      />
      <Card style={tw`py-2`}>
        <ListRow
          icon="bullseye"
          title={t(`verification.referenceKind.${referenceKind}`)}
          subtitle={requirement}
          onPress={() => navigation.navigate('VerificationRules', { lotId: lot.id })}
        />
      </Card>
      <ChartCard layoutChart={context => layoutCalibrationChart(results, context)}>
        {figures.map(figure => (
          <ValueRow key={figure.label} {...figure} />
        ))}
        {calibration.isUsable && <AdoptTargetButton lot={lot} calibration={calibration} />}
      </ChartCard>
      <SpotTestList lot={lot} rows={spotTestRows} />
    </ScrollContent>
  );
}
