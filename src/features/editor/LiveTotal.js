import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { sumBy } from '../../domain/collections';
import { formatHours } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { hasFixedPay } from '../../domain/pay/contracts';
import { getGuaranteedHours, hasWeekendPay } from '../../domain/pay/dayRate';
import { priceBooking } from '../../domain/shoots/booking';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { selectProductionShoots } from '../../store/selectors';

function describeDayPay(shoot, { basis, workedMinutes }) {
  if (shoot.isCanceled) {
    return i18n.t('editor.total.canceled');
  }
  if (basis === 'guarantee') {
    if (hasWeekendPay(shoot)) {
      return i18n.t('payRules.rate.weekendGuarantee', { factor: shoot.payRules.weekendFactor });
    }
    if (shoot.rateUnit === 'three_day') {
      return i18n.t('payRules.rate.threeDayGuarantee');
    }
    return shoot.rateUnit === 'weekly'
      ? i18n.t('editor.total.weeklyGuarantee')
      : i18n.t('editor.total.guarantee', { hours: getGuaranteedHours(shoot) });
  }
  if (hasFixedPay(shoot) || workedMinutes === 0) {
    return i18n.t('editor.total.fixed');
  }
  const hours = formatHours(workedMinutes);
  return i18n.t(`editor.total.${basis === 'actual' ? 'hours' : 'estimatedHours'}`, { hours });
}

function describeBookingPay(bases) {
  const count = bases.length;
  if (bases.includes('guarantee')) {
    return i18n.t('editor.total.guaranteedDays', { count });
  }
  return i18n.t(`editor.total.${bases.includes('planned') ? 'estimatedDays' : 'days'}`, { count });
}

/** The gross of the draft `shoot` on all its `dates`, with the pay edits of `savedDay`. */
export function LiveTotal({ shoot, dates, savedDay, production }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const productionId = production?.id;
  const productionShoots = useStore((state) => selectProductionShoots(state, productionId));

  if (dates.length === 0) {
    return <Total caption={t('editor.total.noDays')} />;
  }
  if (shoot.rateCents === null) {
    return <Total caption={t('editor.total.invalidRate')} />;
  }
  if (shoot.feeScope === null) {
    return <Total caption={t('payRules.rate.jobFee.total')} />;
  }
  const pays = priceBooking({ ...shoot, productionId }, dates, { savedDay, productionShoots, now });
  const bases = pays.map((pay) => pay.basis);
  if (bases.includes('invalid')) {
    return <Total caption={t('editor.total.invalidTimes')} />;
  }
  return (
    <Total
      caption={pays.length === 1 ? describeDayPay(shoot, pays[0]) : describeBookingPay(bases)}
      amountCents={sumBy(pays, (pay) => pay.grossCents)}
    />
  );
}

function Total({ caption, amountCents = null }) {
  const { t } = useTranslation();
  return (
    <View accessible role="status" style={styles.total}>
      <Caption>{caption}</Caption>
      <AppText variant="sheetTitle" numberOfLines={1} adjustsFontSizeToFit>
        {amountCents === null ? t('editor.total.noAmount') : formatMoney(amountCents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, justifyContent: 'center' },
});
