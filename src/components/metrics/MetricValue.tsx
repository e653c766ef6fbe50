import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../graphics/map/viewport';
import { MISSING_VALUE } from '../../i18n/formatter';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

const MAX_FONT_SIZE = 96;
const LINE_HEIGHT_EM = 1.2;
const DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.3;

/** Lets all usual values share one font size. */
const MIN_NUMBER_WIDTH_EM = 3 * DIGIT_WIDTH_EM + SEPARATOR_WIDTH_EM;

/** The longest vibration mode in either language. */
const WORD_WIDTH_EM = 5.7;

function measureNumberWidthEm(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
  return Math.max(widthEm, MIN_NUMBER_WIDTH_EM);
}

interface MetricValueProps {
  text: string;
  isNumeric: boolean;
  area: Size;
}

/** Poppins has no tabular figures, so each digit gets a fixed width to keep a live value steady. */
export function MetricValue({ text, isNumeric, area }: MetricValueProps): ReactElement {
  const { tw } = useTheme();
  const widthEm = isNumeric ? measureNumberWidthEm(text) : WORD_WIDTH_EM;
  const fittedSize = Math.min(area.width / widthEm, area.height / LINE_HEIGHT_EM, MAX_FONT_SIZE);
  // The area is empty until the first layout, and Android rejects a font size of 0.
  const fontSize = Math.max(fittedSize, 1);
  const digitStyle = [tw`text-center`, { width: fontSize * DIGIT_WIDTH_EM }];
  return (
    <View style={tw`absolute flex-row`}>
      {(isNumeric ? Array.from(text) : [text]).map((part, index) => (
        <AppText
          key={index}
          variant="value"
          color={text === MISSING_VALUE ? 'placeholder' : 'text'}
          allowFontScaling={false}
          style={[
            { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM },
            /\d/.test(part) && digitStyle,
          ]}>
          {part}
        </AppText>
      ))}
    </View>
  );
}
