import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

const FIELD_BOTTOM_MARGIN = 12;

const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

export type FieldScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'>;

/** Keeps the focused field visible with its label and error, also after the keyboard opens. */
export function FieldScrollView(props: FieldScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const setFocusedField = useCallback((field: View | null) => {
    fieldRef.current = field;
    if (contentRef.current === null || field === null) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffsetY = top + height + FIELD_BOTTOM_MARGIN - viewport.height;
      scrollViewRef.current?.scrollTo({ y: Math.min(Math.max(viewport.offsetY, minOffsetY), top) });
    });
  }, []);

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        ref={scrollViewRef}
        innerViewRef={contentRef as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offsetY = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          setFocusedField(fieldRef.current);
        }}
        {...props}
      />
    </FocusedFieldContext>
  );
}

/** Returns the ref for the view that `FieldScrollView` keeps visible while `isFocused` is true. */
export function useFieldRef(isFocused: boolean): RefObject<View | null> {
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (isFocused) {
      setFocusedField?.(fieldRef.current);
      return () => setFocusedField?.(null);
    }
  }, [isFocused, setFocusedField]);

  return fieldRef;
}
