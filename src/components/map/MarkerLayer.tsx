import { Fragment, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import type { Point } from '../../domain/geometry/types';
import { isPointVisible, toScreenPoint, type Viewport } from '../../graphics/map/viewport';
import { FONT_FAMILIES, LIGHT_COLORS } from '../../theme/tokens';

const MAX_MARKER_COUNT = 20;
const LABEL_BASELINE_OFFSET = 14.5;

/** Pins with their tip at the origin, so that the marked cells stay visible. */
const MARKER_STYLES = {
  circle: {
    pathData: 'M0 0L-6 -8.6A12 12 0 1 1 6 -8.6Z',
    background: LIGHT_COLORS.text,
    foreground: LIGHT_COLORS.card,
  },
  square: {
    pathData: 'M0 0L-5 -7H-7Q-12 -7 -12 -12V-26Q-12 -31 -7 -31H7Q12 -31 12 -26V-12Q12 -7 7 -7H5Z',
    background: LIGHT_COLORS.card,
    foreground: LIGHT_COLORS.text,
  },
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
      const { pathData, background, foreground } = MARKER_STYLES[shape];
      return (
        <Fragment key={key}>
          <Path
            testID="mapMarker"
            d={pathData}
            transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}
            fill={background}
            stroke={foreground}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Text
            x={x}
            y={y - LABEL_BASELINE_OFFSET}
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
