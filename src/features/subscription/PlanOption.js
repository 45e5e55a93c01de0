import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RowAmount } from '../../components/RowAmount';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatMoney } from '../../domain/money';
import { i18n } from '../../i18n';
import { radius, spacing } from '../../theme';

export const PLAN_OPTION_HEIGHT = 60;

function describePrice({ months, monthlyCents }, isBestValue) {
  if (!months) {
    return i18n.t('subscription.prices.once');
  }
  if (months === 1) {
    return i18n.t('subscription.prices.flexible');
  }
  const key = isBestValue ? 'bestValue' : 'perMonth';
  return i18n.t(`subscription.prices.${key}`, { amount: formatMoney(monthlyCents) });
}

export function PlanOption({ plan, isBestValue, isCurrent, isSelected, isDisabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const themeStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled || isCurrent}
      onPress={onPress}
      style={[styles.option, themeStyle]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`subscription.planNames.${plan.id}`)}</AppText>
        <Caption>
          {isCurrent ? t('subscription.currentPlan') : describePrice(plan, isBestValue)}
        </Caption>
      </View>
      <RowAmount amountCents={plan.priceCents} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
