import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MachineType } from '../domain/records';

interface RollerIconProps {
  machineType: MachineType;
  height: number;
  color: string;
}

const SHAPES = {
  tandem: {
    bodyPath:
      'M10 1h12v2h-1v6h6a3 3 0 0 1 3 3v.5A7.2 7.2 0 0 0 18.3 18h-4.6A7.2 7.2 0 0 0 2 12.5V12a3 3 0 0 1 3-3h6V3h-1zM13 3v6h6V3z',
    wheels: [
      { cx: 6.5, cy: 18, r: 3.4, strokeWidth: 4.2 },
      { cx: 25.5, cy: 18, r: 3.4, strokeWidth: 4.2 },
    ],
  },
  compactor: {
    bodyPath:
      'M8 1h10v2h-1l1.5 9a8 8 0 0 0-1.4 6h-3.4A6.8 6.8 0 0 0 1 14.5V11a2 2 0 0 1 2-2h6V3H8zM11 3v6h5l-1-6z',
    wheels: [
      { cx: 7, cy: 18.3, r: 3.9, strokeWidth: 2.6 },
      { cx: 25.2, cy: 17, r: 4, strokeWidth: 5 },
    ],
  },
};

export function RollerIcon({ machineType, height, color }: RollerIconProps): ReactElement {
  const { bodyPath, wheels } = SHAPES[machineType];
  return (
    <Svg aria-hidden width={(height * 4) / 3} height={height} viewBox="0 0 32 24">
      <Path d={bodyPath} fill={color} fillRule="evenodd" />
      {wheels.map(wheel => (
        <Circle key={wheel.cx} {...wheel} stroke={color} fill="none" />
      ))}
    </Svg>
  );
}
