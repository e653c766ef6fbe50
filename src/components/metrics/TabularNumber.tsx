import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

const DIGIT_WIDTH_EM = 0.68;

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
