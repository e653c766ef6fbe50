import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { Card } from '../../components/Card';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { FONT_FAMILIES } from '../../theme/tokens';

/** A roller from above, facing right, with the two dimensions that the form asks for. */
export function RollerDiagram(): ReactElement {
  const { t } = useLocalization();
  const { tw, colors } = useTheme();
  const labelProps = { fill: colors.text, fontFamily: FONT_FAMILIES.medium, fontSize: 12 };
  return (
    <Card aria-hidden style={tw`px-2 py-3`}>
      <Svg width="100%" height={128} viewBox="0 0 320 128">
        <Rect x={22} y={10} width={44} height={72} rx={8} fill={colors.muted} />
        <Rect x={130} y={38} width={24} height={16} fill={colors.muted} />
        <Rect x={10} y={22} width={126} height={48} rx={14} fill={colors.outline} />
        <Rect x={148} y={6} width={40} height={80} rx={8} fill={colors.primary} />
        <Path
          d="M163 37l10 9-10 9"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={84} cy={46} r={15} fill={colors.infoTint} stroke={colors.info} />
        <Circle cx={84} cy={46} r={6} fill={colors.info} />
        <Path d="M84 52v44M168 86v10" stroke={colors.muted} strokeDasharray="3 3" />
        <Path
          d="M84 96v10m0-5h84m0-5v10M196 6h10m-5 0v80m-5 0h10"
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Text x={126} y={122} textAnchor="middle" {...labelProps}>
          {t('common.machine.antennaOffset')}
        </Text>
        <Text x={210} y={50} {...labelProps}>
          {t('common.machine.drumWidth')}
        </Text>
      </Svg>
    </Card>
  );
}
