import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { RollerPose } from '../../graphics/map/rollerPose';
import { toScreenPoint, type Viewport } from '../../graphics/map/viewport';
import { LIGHT_COLORS } from '../../theme/tokens';

// The paths are drawn for a drum that is 24 units wide, with the front at negative y.
const PATH_DRUM_WIDTH = 24;
const BODY_PATH = 'M-7 -11H7V11H-7Z';
const DRUM_OUTLINE = 'h18q3 0 3 3v6q0 3 -3 3h-18q-3 0 -3 -3v-6q0 -3 3 -3Z';
const MACHINE_PATH = `${BODY_PATH}M-9 -23${DRUM_OUTLINE}M-9 11${DRUM_OUTLINE}`;
const FORWARD_ARROW_PATH = 'M0 -39L9 -28H-9Z';
const REVERSE_ARROW_PATH = 'M0 39L9 28H-9Z';
const UNKNOWN_HEADING_PATH = 'M-10 0a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z';

/** The symbol is true to scale between these drum widths, in dp. */
const MIN_DRUM_WIDTH = 20;
const MAX_DRUM_WIDTH = 40;

function selectPath({ headingDeg, isReversing }: RollerPose): string {
  if (headingDeg === null) {
    return UNKNOWN_HEADING_PATH;
  }
  return MACHINE_PATH + (isReversing ? REVERSE_ARROW_PATH : FORWARD_ARROW_PATH);
}

interface RollerShapeProps {
  pose: RollerPose;
  viewport: Viewport;
}

export function RollerShape({ pose, viewport }: RollerShapeProps): ReactElement {
  const { x, y } = toScreenPoint(viewport, pose.point);
  const trueWidth = pose.drumWidthM * Math.min(viewport.scaleX, viewport.scaleY);
  const scale = Math.min(Math.max(trueWidth, MIN_DRUM_WIDTH), MAX_DRUM_WIDTH) / PATH_DRUM_WIDTH;
  return (
    <Path
      testID="roller"
      d={selectPath(pose)}
      transform={`translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${pose.headingDeg ?? 0}) scale(${scale})`}
      fill={LIGHT_COLORS.text}
      stroke={LIGHT_COLORS.card}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
