import type { ReactElement } from 'react';
import { object } from 'yup';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { AppForm } from '../../../components/forms/AppForm';
import { NumberField } from '../../../components/forms/NumberField';
import { Sheet } from '../../../components/overlay/Sheet';
import { createNumberSchema, findViolations } from '../../../domain/fieldSchemas';
import { NUMBER_LIMITS } from '../../../domain/recordLimits';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRecorder, useRecorderState } from '../../../hooks/useRecorder';

const MAX_DISTANCE_M = NUMBER_LIMITS.laneLengthM.max;

const distanceSchema = object({
  laneDistanceM: createNumberSchema({ min: -MAX_DISTANCE_M, max: MAX_DISTANCE_M }),
});

export function DistanceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocalization();
  const recorder = useRecorder();
  const isGearInferred = useRecorderState(state => state.isGearInferred);

  function applyDistance(laneDistanceM: number): void {
    recorder.setLaneDistance(laneDistanceM);
    onClose();
  }

  function flipDirection(): void {
    recorder.flipDirection();
    onClose();
  }

  return (
    <Sheet title={t('live.lanes.distanceTitle')} onClose={onClose}>
      <Button
        size="large"
        icon="flag-checkered"
        label={t('live.lanes.reset')}
        onPress={() => applyDistance(0)}
      />
      <AppForm<{ laneDistanceM: number | null }>
        initialValues={{ laneDistanceM: null }}
        validate={values => findViolations(distanceSchema, values)}
        onSubmit={values => applyDistance(distanceSchema.cast(values).laneDistanceM)}>
        {({ submitForm }) => (
          <>
            <NumberField
              name="laneDistanceM"
              quantity="distance"
              keypad="signed"
              label={t('live.lanes.distanceField')}
            />
            <Button variant="secondary" label={t('live.lanes.setDistance')} onPress={submitForm} />
          </>
        )}
      </AppForm>
      {isGearInferred && (
        <>
          <Button
            variant="secondary"
            icon="arrows-up-down"
            label={t('live.flipDirection')}
            onPress={flipDirection}
          />
          <AppText variant="caption" color="muted">
            {t('live.lanes.flipHint')}
          </AppText>
        </>
      )}
    </Sheet>
  );
}
