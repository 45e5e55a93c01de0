import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShootPreview } from './useShootPreview';
import { AppText } from '../../components/AppText';
import { formatHours } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { calculatePay } from '../../domain/pay/calculatePay';
import { BASE_DAY_HOURS, getDayRateCents } from '../../domain/pay/dayRate';
import { applyPayEdits } from '../../domain/pay/payEdits';
import { validateShootTimes } from '../../domain/shoots/shootValidation';

/** The gross of the form's values with the edits of `paycheck`, or the day rate without a wrap. */
export function LiveTotal({ control, baseShoot, paycheck }) {
  const { t } = useTranslation();
  const { shoot, hasValidRate } = useShootPreview(control, baseShoot);

  if (!hasValidRate) {
    return <Total caption={t('shoots.total.invalidRate')} amount={t('shoots.total.noAmount')} />;
  }
  if (validateShootTimes(shoot).length > 0) {
    return <Total caption={t('shoots.total.invalidTimes')} amount={t('shoots.total.noAmount')} />;
  }
  if (shoot.wrapTime === null) {
    const caption = t('shoots.total.baseDay', { hours: BASE_DAY_HOURS });
    return <Total caption={caption} amount={formatMoney(getDayRateCents(shoot))} />;
  }
  const { workedMinutes, grossCents } = applyPayEdits(
    calculatePay(shoot),
    paycheck?.payLines ?? [],
  );
  const caption = t('shoots.total.hours', { hours: formatHours(workedMinutes) });
  return <Total caption={caption} amount={formatMoney(grossCents)} />;
}

function Total({ caption, amount }) {
  return (
    <View accessible role="status" style={styles.total}>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
      <AppText variant="sheetTitle" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, justifyContent: 'center' },
});
