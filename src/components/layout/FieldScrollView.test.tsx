import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { FieldScrollView, useFieldRef } from './FieldScrollView';

const FIELD_TOP = 500;
const FIELD_HEIGHT = 88;

function Field({ isFocused }) {
  return <View ref={useFieldRef(isFocused)} />;
}

function Form({ isFocused }) {
  return (
    <FieldScrollView testID="form">
      <Field isFocused={isFocused} />
    </FieldScrollView>
  );
}

function resizeViewport(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  View.prototype.measureLayout.mockImplementation((_content, onMeasured) =>
    onMeasured(0, FIELD_TOP, 300, FIELD_HEIGHT),
  );
  render(<Form isFocused={false} />);
  const scrollView = screen.getByTestId('form');
  // The ScrollView of the Jest preset does not set this ref.
  scrollView.props.innerViewRef.current = {};
  resizeViewport(700);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 40 } } });
  screen.rerender(<Form isFocused />);
});

test.each([
  ['keeps the offset for a visible field', 600, 40],
  ['scrolls a field above the keyboard', 350, 250],
  ['shows the top of a field that is taller than the viewport', 70, FIELD_TOP],
])('%s', (_title, viewportHeight, expectedOffsetY) => {
  resizeViewport(viewportHeight);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: expectedOffsetY });
});

test('does not scroll to a field that has lost the focus', () => {
  screen.rerender(<Form isFocused={false} />);
  ScrollView.prototype.scrollTo.mockClear();

  resizeViewport(350);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
