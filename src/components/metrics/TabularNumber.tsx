import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

const DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.3;

export function measureNumberWidthEm(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
}

interface TabularNumberProps {
  text: string;
  /** Already includes the font scale of the system. */
  textStyle: TextStyle & { fontSize: number };
}

/** Poppins has no tabular figures, so each digit gets a fixed width to keep a live value steady. */
export function TabularNumber({ text, textStyle }: TabularNumberProps): ReactElement {
  const { tw } = useTheme();
  const digitStyle = [tw`text-center`, { width: textStyle.fontSize * DIGIT_WIDTH_EM }];
  return (
    <View style={tw`flex-row`}>
      {Array.from(text, (character, index) => (
        <AppText
          key={index}
          variant="value"
          allowFontScaling={false}
          style={[textStyle, /\d/.test(character) && digitStyle]}>
          {character}
        </AppText>
      ))}
    </View>
  );
}
