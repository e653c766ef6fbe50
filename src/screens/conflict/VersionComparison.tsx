import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useDescriptionContext } from '../../components/sync/useDescriptionContext';
import { useLocalization } from '../../hooks/useLocalization';
import type { ConflictSide } from '../../networking/sync/types';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { useTheme } from '../../theme/themes';
import { BoundaryPreview } from './BoundaryPreview';
import {
  CONFLICT_SIDES,
  describeVersion,
  getBoundary,
  getVersions,
  listComparisonRows,
  type ComparisonRow,
  type ConflictVersions,
} from './conflictModel';

const SIDE_LABEL_KEYS = { local: 'sync.thisDevice', remote: 'sync.otherDevice' } as const;

interface VersionOptionProps {
  side: ConflictSide;
  versions: ConflictVersions;
  isSelected: boolean;
  onSelect: () => void;
}

function VersionOption({ side, versions, isSelected, onSelect }: VersionOptionProps): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const label = localization.t(SIDE_LABEL_KEYS[side]);
  const detail = describeVersion(versions, side, localization);
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={onSelect}
      style={tw.style(
        'flex-1 gap-0.5 rounded-block border-2 p-2.5',
        isSelected ? 'border-success bg-successTint' : 'border-outline',
      )}>
      <View
        style={tw.style(
          'mb-1 h-6 w-6 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : 'border-2 border-muted',
        )}>
        {isSelected && <Icon name="check" size={12} color="onPrimary" />}
      </View>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color={versions[side] ? 'muted' : 'error'}>
        {detail}
      </AppText>
    </AppPressable>
  );
}

interface ValuePairProps {
  row: ComparisonRow;
  versions: ConflictVersions;
  selectedSide: ConflictSide | null;
}

function ValuePair({ row, versions, selectedSide }: ValuePairProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1`}>
      <AppText variant="caption" color="muted">
        {row.label}
      </AppText>
      <View style={tw`flex-row gap-2`}>
        {CONFLICT_SIDES.map(side => (
          <View
            key={side}
            accessible
            aria-label={`${t(SIDE_LABEL_KEYS[side])}: ${row[side]}`}
            style={tw.style(
              'flex-1 gap-2 rounded-plate p-3',
              side === selectedSide ? 'bg-successTint' : 'bg-inset',
            )}>
            <AppText variant="label">{row[side]}</AppText>
            {row.key === 'boundary' && (
              <BoundaryPreview
                boundary={getBoundary(versions[side])}
                otherBoundary={getBoundary(side === 'local' ? versions.remote : versions.local)}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

interface VersionComparisonProps {
  change: QueuedChange;
  selectedSide: ConflictSide | null;
  onSelect: (side: ConflictSide) => void;
}

export function VersionComparison({
  change,
  selectedSide,
  onSelect,
}: VersionComparisonProps): ReactElement {
  const { tw } = useTheme();
  const rows = listComparisonRows(change, useDescriptionContext());
  const versions = getVersions(change);
  return (
    <>
      <View role="radiogroup" style={tw`flex-row gap-2`}>
        {CONFLICT_SIDES.map(side => (
          <VersionOption
            key={side}
            side={side}
            versions={versions}
            isSelected={side === selectedSide}
            onSelect={() => onSelect(side)}
          />
        ))}
      </View>
      {rows.map(row => (
        <ValuePair key={row.key} row={row} versions={versions} selectedSide={selectedSide} />
      ))}
    </>
  );
}
