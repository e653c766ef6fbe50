import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/themes';
import { FieldScrollView, type FieldScrollViewProps } from './FieldScrollView';
import { Header, type HeaderProps } from './Header';
import { KeyboardFrame } from './KeyboardFrame';

export const NARROW_CONTENT_WIDTH = 592;

/** Content that every screen shows below its header, such as the recording bar. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** The background, inside the safe area and above the keyboard. */
export function SafeFrame({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardFrame scope="screen" style={tw`flex-1 bg-background`}>
      <View
        style={[
          tw`flex-1`,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}>
        {children}
      </View>
    </KeyboardFrame>
  );
}

interface ScreenProps extends HeaderProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const notice = useContext(ScreenNoticeContext);
  return (
    <SafeFrame>
      <Header {...headerProps} />
      {notice}
      <View style={tw`flex-1`}>{children}</View>
      {footer && (
        <View style={[tw`w-full gap-2 self-center px-4 py-3`, { maxWidth: NARROW_CONTENT_WIDTH }]}>
          {footer}
        </View>
      )}
    </SafeFrame>
  );
}

interface ScrollContentProps extends FieldScrollViewProps {
  /** Centres a single column on tablets. */
  isNarrow?: boolean;
}

export function ScrollContent({
  isNarrow = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const { tw } = useTheme();
  return (
    <FieldScrollView
      contentContainerStyle={[
        tw`w-full gap-3 self-center px-4 pb-4 pt-1`,
        isNarrow && { maxWidth: NARROW_CONTENT_WIDTH },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
