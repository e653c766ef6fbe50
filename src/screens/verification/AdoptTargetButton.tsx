import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { MAX_MEASURED_VALUE } from '../../domain/recordLimits';
import type { Lot } from '../../domain/records';
import { roundRollerTarget, type UsableCalibration } from '../../domain/verification/calibration';
import { showToast } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useRepository } from '../../hooks/useRecords';
import { formatStiffnessTarget } from '../../report/figures/limitFormatting';

interface AdoptTargetButtonProps {
  lot: Lot;
  calibration: UsableCalibration;
}

export function AdoptTargetButton({
  lot,
  calibration,
}: AdoptTargetButtonProps): ReactElement | null {
  const { t, formatter } = useLocalization();
  const repository = useRepository();
  const [isConfirming, setIsConfirming] = useState(false);
  const targetStiffness = roundRollerTarget(calibration);
  if (targetStiffness > MAX_MEASURED_VALUE || targetStiffness === lot.targetStiffness) {
    return null;
  }
  const target = formatStiffnessTarget({ ...lot, targetStiffness }, formatter);

  function adoptTarget(): void {
    repository.updateRecord('lots', lot.id, { targetStiffness });
    showToast('success', t('verification.adopt.done', { target }));
  }

  return (
    <>
      <Button
        variant="tinted"
        label={t('verification.adopt.action', { target })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('verification.adopt.title')}
          message={t('verification.adopt.message', { target })}
          confirmLabel={t('verification.adopt.confirm')}
          confirmVariant="primary"
          onConfirm={adoptTarget}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
