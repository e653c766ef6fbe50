import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import type { MapMarker } from '../map/MarkerLayer';

interface MarkerRowProps extends ComponentProps<typeof ListRow> {
  marker: Pick<MapMarker, 'label' | 'shape'>;
}

/** A list row that starts with the label and shape of its marker on the map. */
export function MarkerRow({ marker, ...rowProps }: MarkerRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View
        style={tw.style(
          'min-h-9 min-w-9 items-center justify-center border-2 border-text',
          marker.shape === 'square' ? 'rounded-lg' : 'rounded-full',
        )}>
        <AppText variant="label">{marker.label}</AppText>
      </View>
      <View style={tw`flex-1`}>
        <ListRow {...rowProps} />
      </View>
    </View>
  );
}
