import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../src/components/AppText';

describe('AppText', () => {
  test('has no lineHeight when it adjusts its font size to fit', () => {
    render(<AppText adjustsFontSizeToFit>$1,750.00</AppText>);

    const { style } = screen.getByText('$1,750.00').props;
    expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
  });
});
