import { Fragment, type ReactElement } from 'react';
import { Rect, Text } from 'react-native-svg';
import type { Point } from '../../domain/geometry/types';
import { isPointVisible, toScreenPoint, type Viewport } from '../../graphics/map/viewport';
import { FONT_FAMILIES, LIGHT_COLORS } from '../../theme/tokens';

const MAX_MARKER_COUNT = 20;
const MARKER_SIZE = 26;

const MARKER_STYLES = {
  circle: { radius: MARKER_SIZE / 2, background: LIGHT_COLORS.text, foreground: LIGHT_COLORS.card },
  square: { radius: 6, background: LIGHT_COLORS.card, foreground: LIGHT_COLORS.text },
};

export interface MapMarker {
  key: string;
  point: Point;
  /** One or two characters. */
  label: string;
  shape?: keyof typeof MARKER_STYLES;
}

interface MarkerLayerProps {
  /** In order of importance: only the first visible ones are drawn, and the first is on top. */
  markers: readonly MapMarker[];
  viewport: Viewport;
}

export function MarkerLayer({ markers, viewport }: MarkerLayerProps): ReactElement[] {
  return markers
    .filter(marker => isPointVisible(viewport, marker.point))
    .slice(0, MAX_MARKER_COUNT)
    .reverse()
    .map(({ key, point, label, shape = 'circle' }) => {
      const { x, y } = toScreenPoint(viewport, point);
      const { radius, background, foreground } = MARKER_STYLES[shape];
      return (
        <Fragment key={key}>
          <Rect
            testID="mapMarker"
            x={x - MARKER_SIZE / 2}
            y={y - MARKER_SIZE / 2}
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            rx={radius}
            fill={background}
            stroke={foreground}
            strokeWidth={2}
          />
          <Text
            x={x}
            y={y + 4.5}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.bold}
            fontSize={13}
            fill={foreground}>
            {label}
          </Text>
        </Fragment>
      );
    });
}
