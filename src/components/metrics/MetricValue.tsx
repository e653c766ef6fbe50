import type { ReactElement } from 'react';
import type { Size } from '../../graphics/map/viewport';
import { MISSING_VALUE } from '../../i18n/formatter';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

const MAX_FONT_SIZE = 96;
const LINE_HEIGHT_EM = 1.2;
const MAX_DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.3;

/** Lets all usual values share one font size. */
const MIN_NUMBER_WIDTH_EM = 3 * MAX_DIGIT_WIDTH_EM + SEPARATOR_WIDTH_EM;

/** The longest vibration mode in either language. */
const WORD_WIDTH_EM = 5.7;

function measureNumberWidthEm(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  const widthEm = digitCount * MAX_DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
  return Math.max(widthEm, MIN_NUMBER_WIDTH_EM);
}

interface MetricValueProps {
  text: string;
  isNumeric: boolean;
  area: Size;
}

/** Positioned absolutely, so that its size never changes the `area` that it is fitted to. */
export function MetricValue({ text, isNumeric, area }: MetricValueProps): ReactElement {
  const { tw } = useTheme();
  const widthEm = isNumeric ? measureNumberWidthEm(text) : WORD_WIDTH_EM;
  const fittedSize = Math.min(area.width / widthEm, area.height / LINE_HEIGHT_EM, MAX_FONT_SIZE);
  // The area is empty until the first layout, and Android rejects a font size of 0.
  const fontSize = Math.max(fittedSize, 1);
  return (
    <AppText
      variant="value"
      color={text === MISSING_VALUE ? 'placeholder' : 'text'}
      allowFontScaling={false}
      numberOfLines={1}
      style={[tw`absolute`, { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }]}>
      {text}
    </AppText>
  );
}
