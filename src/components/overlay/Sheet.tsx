import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { IconButton } from '../Button';
import { DirtyListenerContext } from '../forms/DirtyListenerContext';
import { FieldScrollView } from '../layout/FieldScrollView';
import { KeyboardFrame } from '../layout/KeyboardFrame';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 48;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function SheetPanel({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { hasTwoColumns } = useLayout();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useAnnouncement(title);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);

  return (
    <KeyboardFrame
      scope="screen"
      style={[
        tw.style('flex-1 items-center', hasTwoColumns ? 'justify-center' : 'justify-end'),
        { paddingTop: insets.top + 16 },
      ]}>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        testID="sheetBackdrop"
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        style={tw`absolute inset-0 bg-scrim`}
      />
      <Animated.View
        style={[
          tw.style(
            'w-full shrink bg-sheet',
            hasTwoColumns ? 'max-w-120 rounded-hero' : 'rounded-t-hero',
          ),
          hasTwoColumns ? { marginBottom: insets.bottom + 16 } : { paddingBottom: insets.bottom },
          slideStyle,
        ]}>
        <View style={tw`flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3`}>
          <AppText role="heading" variant="subheading" numberOfLines={3} style={tw`flex-1`}>
            {title}
          </AppText>
          <IconButton icon="xmark" label={t('common.close')} onPress={onClose} />
        </View>
        <FieldScrollView style={tw`grow-0`} contentContainerStyle={tw`gap-3 px-5 pb-5`}>
          {children}
        </FieldScrollView>
      </Animated.View>
    </KeyboardFrame>
  );
}

/**
 * Open while mounted: at the bottom edge on phones, centred on tablets. It asks before it discards
 * the changes of a form in `children`.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useLocalization();
  const isDirtyRef = useRef(false);
  const [isDiscardPending, setIsDiscardPending] = useState(false);

  function updateDirty(isDirty: boolean): void {
    isDirtyRef.current = isDirty;
  }

  function requestClose(): void {
    if (isDirtyRef.current) {
      setIsDiscardPending(true);
    } else {
      onClose();
    }
  }

  return (
    <Overlay onClose={requestClose}>
      <SheetPanel title={title} onClose={requestClose}>
        {isDiscardPending && (
          <Banner
            tone="warning"
            message={t('common.discard.title')}
            action={{ label: t('common.discard.confirm'), onPress: onClose }}
          />
        )}
        <DirtyListenerContext value={updateDirty}>{children}</DirtyListenerContext>
      </SheetPanel>
    </Overlay>
  );
}
