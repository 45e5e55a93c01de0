import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { EditButton } from '../../../components/EditButton';
import { FigureGrid } from '../../../components/FigureGrid';
import { formatClockRange, formatClockTime, formatHours } from '../../../domain/dateFormat';
import { calculatePay } from '../../../domain/pay/calculatePay';
import { countMealPenalties } from '../../../domain/pay/mealPenalties';
import { listMealIntervals } from '../../../domain/shoots/shootTimes';
import { spacing } from '../../../theme';

/** The figures that the production's voucher also states. Edited lines do not affect them. */
export function VoucherCard({ shoot, onEdit }) {
  const { t } = useTranslation();
  const { workedMinutes, payLines } = calculatePay(shoot);
  const penaltyCount = countMealPenalties(payLines);
  const figures = [
    { label: t('payClock.times.call'), value: formatClockTime(shoot.callTime) },
    {
      label: shoot.wrapsNextDay ? t('payClock.times.wrapNextDay') : t('payClock.times.wrap'),
      value: formatClockTime(shoot.wrapTime),
    },
    { label: t('pay.voucher.hours'), value: formatHours(workedMinutes) },
    { label: t('pay.voucher.penalties', { count: penaltyCount }), value: String(penaltyCount) },
  ];
  const meals = listMealIntervals(shoot).map(({ mealBreak: { start, end, isPaid } }) =>
    t(isPaid ? 'pay.voucher.paidMeal' : 'pay.voucher.meal', {
      range: formatClockRange(start, end),
    }),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {t('pay.voucher.title')}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {meals.length > 0 ? meals.join('\n') : t('pay.voucher.noMeals')}
          </AppText>
        </View>
        {onEdit && <EditButton aria-label={t('payClock.times.edit')} onPress={onEdit} />}
      </View>
      <Divider />
      <FigureGrid figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
