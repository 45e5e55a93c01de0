import { View } from 'react-native';

import { AppText } from './AppText';
import { KeyAmount } from './KeyAmount';
import { formatMoney } from '../domain/money';

/** The captioned amount at the top of a `KeyCard`. */
export function KeyTotal({ label, amountCents, color }) {
  return (
    <View accessible>
      <AppText variant="caption" color="onSurfaceInverseVariant">
        {label}
      </AppText>
      <KeyAmount color={color}>{formatMoney(amountCents)}</KeyAmount>
    </View>
  );
}
