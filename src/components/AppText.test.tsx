import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

test('text that is fitted to its frame has no fixed line height on iOS', () => {
  render(<AppText adjustsFontSizeToFit>Stiffness</AppText>);

  expect(StyleSheet.flatten(screen.getByText('Stiffness').props.style).lineHeight).toBeUndefined();
});
