import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '../../src/components/AppText';

describe('AppText', () => {
  test('has no lineHeight when it adjusts its font size to fit', () => {
    render(<AppText adjustsFontSizeToFit>$1,750.00</AppText>);

    const { style } = screen.getByText('$1,750.00').props;
    expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
  });
});

describe('Caption', () => {
  test('wraps only inside long details and after separators', () => {
    render(<Caption>The Long Take · Sep 10, 2026</Caption>);

    const { children } = screen.getByText('The Long Take · Sep 10, 2026').props;
    expect(children.split(' ')).toEqual(['The', 'Long', 'Take\u00a0·', 'Sep\u00a010,\u00a02026']);
  });
});
