import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, CardHeading } from '../../../components/Card';
import { Header } from '../../../components/layout/Header';
import { SafeFrame } from '../../../components/layout/Screen';
import { Overlay, OverlayHost } from '../../../components/overlay/Overlay';
import type { LatLng } from '../../../domain/geometry/types';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatViolation } from '../../../i18n/formatViolation';
import { useTheme } from '../../../theme/themes';
import { BoundaryEditor, type BoundaryEditorProps } from './BoundaryEditor';
import { describeBoundary } from './boundaryModel';
import { BoundaryThumbnail } from './BoundaryThumbnail';

const NO_POINTS: LatLng[] = [];

type LotKeys = Pick<BoundaryEditorProps, 'projectId' | 'lotId'>;

function useBoundaryField(): Pick<BoundaryEditorProps, 'points' | 'onChange'> {
  const { input } = useField<LatLng[] | null>('boundary', { allowNull: true });
  return { points: input.value ?? NO_POINTS, onChange: input.onChange };
}

export function BoundaryPane(lotKeys: LotKeys): ReactElement {
  return <BoundaryEditor {...lotKeys} {...useBoundaryField()} />;
}

/** A summary that opens the editor over the whole screen. A rotation keeps the editor open. */
export function BoundarySection({
  hasSummary,
  ...lotKeys
}: LotKeys & { hasSummary: boolean }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { tw } = useTheme();
  const field = useBoundaryField();
  const [isEditing, setIsEditing] = useState(false);
  const hasPoints = field.points.length > 0;

  function closeEditor(): void {
    setIsEditing(false);
  }

  return (
    <>
      {hasSummary && (
        <Card>
          <CardHeading
            icon="draw-polygon"
            title={t('boundary.title')}
            subtitle={
              hasPoints ? describeBoundary(field.points, localization) : t('boundary.notSet')
            }
          />
          {hasPoints && <BoundaryThumbnail points={field.points} />}
          <Button
            variant="tinted"
            icon="map-location-dot"
            label={t(hasPoints ? 'boundary.edit' : 'boundary.draw')}
            onPress={() => setIsEditing(true)}
          />
        </Card>
      )}
      {isEditing && (
        <Overlay onClose={closeEditor}>
          <OverlayHost>
            <SafeFrame>
              <Header
                title={t('boundary.title')}
                onBack={closeEditor}
                headerActions={
                  <Button
                    size="small"
                    icon="check"
                    label={t('common.done')}
                    onPress={closeEditor}
                  />
                }
              />
              <View style={tw`flex-1 px-4 pb-3`}>
                <BoundaryEditor {...lotKeys} {...field} />
              </View>
            </SafeFrame>
          </OverlayHost>
        </Overlay>
      )}
    </>
  );
}

/** Pinned above the save button, because the boundary has no input that could receive the focus. */
export function BoundaryError(): ReactElement | null {
  const localization = useLocalization();
  const { tw } = useTheme();
  const { meta } = useField('boundary');
  if (!meta.submitFailed || !meta.error) {
    return null;
  }
  return (
    <View style={tw`px-4 pt-2`}>
      <Banner tone="error" message={formatViolation(meta.error, localization)} />
    </View>
  );
}
