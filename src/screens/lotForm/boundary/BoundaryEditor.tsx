import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { PositionButton } from '../../../components/PositionButton';
import { StateCard } from '../../../components/StateCard';
import type { LatLng } from '../../../domain/geometry/types';
import { useLocalization } from '../../../hooks/useLocalization';
import { usePhonePosition } from '../../../hooks/usePhonePosition';
import { useRepository } from '../../../hooks/useRecords';
import { useTheme } from '../../../theme/themes';
import { useLayout } from '../../../theme/useLayout';
import { BoundaryChoiceSheet } from './BoundaryChoiceSheet';
import { BoundaryHint } from './BoundaryHint';
import { BoundaryMap } from './BoundaryMap';
import { listOtherBoundaries } from './boundaryModel';
import { CoordinatesButton } from './CoordinatesButton';
import { ImportButton } from './ImportButton';
import { ToolButton } from './ToolButton';
import { useBoundaryEditing } from './useBoundaryEditing';
import { useMapOrigin } from './useMapOrigin';

export interface BoundaryEditorProps {
  projectId: string;
  lotId: string;
  points: LatLng[];
  onChange: (points: LatLng[]) => void;
}

export function BoundaryEditor({
  projectId,
  lotId,
  points,
  onChange,
}: BoundaryEditorProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { isLandscape, hasSidePane } = useLayout();
  const repository = useRepository();
  const position = usePhonePosition();
  const editing = useBoundaryEditing(points, onChange);
  const [otherBoundaries] = useState(() => listOtherBoundaries(repository, projectId, lotId));
  const [isCopying, setIsCopying] = useState(false);
  const origin = useMapOrigin(points.at(0), otherBoundaries.at(-1)?.points[0] ?? position.fix);
  const hasSideToolbar = isLandscape && !hasSidePane;
  const { selectedIndex } = editing;

  return (
    <View style={tw.style('flex-1 gap-2', hasSideToolbar && 'flex-row')}>
      {origin ? (
        <BoundaryMap
          key={[editing.viewRevision, origin.lat, origin.lng].join()}
          origin={origin}
          points={points}
          editing={editing}
          otherBoundaries={otherBoundaries}
          phonePosition={position.fix}
        />
      ) : (
        <ScrollView
          style={tw`flex-1 rounded-card bg-inset`}
          contentContainerStyle={tw`grow justify-center p-3`}>
          <StateCard
            icon="map-location-dot"
            title={t('boundary.noOrigin.title')}
            message={t('boundary.noOrigin.message')}
          />
        </ScrollView>
      )}
      <View style={tw.style('gap-2', hasSideToolbar && 'w-80 justify-end')}>
        {origin && <BoundaryHint points={points} selectedIndex={selectedIndex} />}
        <View style={tw`flex-row gap-2`}>
          <ToolButton
            icon="rotate-left"
            label={t('boundary.undo')}
            isDisabled={!editing.canUndo}
            onPress={editing.undoChange}
          />
          {selectedIndex === null ? (
            <ToolButton
              icon="eraser"
              label={t('boundary.clear')}
              isDisabled={points.length === 0}
              onPress={() => editing.replaceBoundary([])}
            />
          ) : (
            <ToolButton
              icon="trash-can"
              label={t('boundary.removeCorner')}
              onPress={editing.removeSelectedCorner}
            />
          )}
          <ImportButton onImport={editing.replaceBoundary} />
          <ToolButton
            icon="clone"
            label={t('boundary.copy')}
            isDisabled={otherBoundaries.length === 0}
            onPress={() => setIsCopying(true)}
          />
        </View>
        <View style={tw`flex-row items-end gap-2`}>
          <CoordinatesButton
            onSelect={corner => editing.setCorner(corner, { shouldFitView: true })}
          />
          <View style={tw`w-3/4`}>
            <PositionButton
              label={t('boundary.addGpsCorner')}
              position={position}
              onSelect={editing.setCorner}
            />
          </View>
        </View>
      </View>
      {isCopying && (
        <BoundaryChoiceSheet
          title={t('boundary.copyTitle')}
          boundaries={otherBoundaries}
          onSelect={editing.replaceBoundary}
          onClose={() => setIsCopying(false)}
        />
      )}
    </View>
  );
}
