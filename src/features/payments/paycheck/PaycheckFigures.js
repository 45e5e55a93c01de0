import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { getOverdueDate, isPaid } from '../../../domain/payments/paycheckStatus';
import { sizes, spacing } from '../../../theme';

function formatNullableMoney(cents) {
  return cents === null ? null : formatMoney(cents);
}

/** The amounts of a paid check, or the dates of an unpaid one. */
export function PaycheckFigures({ row: { production, paycheck, payment }, today, onEdit }) {
  const { t } = useTranslation();

  if (isPaid(payment)) {
    return (
      <RowGroup>
        <LabeledValue
          label={t('payments.paycheck.calculatedGross')}
          value={formatMoney(paycheck.grossCents)}
        />
        <LabeledValue
          label={t('payments.paycheck.stubGross')}
          value={formatNullableMoney(payment.payStubGrossCents)}
          onPress={onEdit}
        />
        <LabeledValue
          label={t('payments.paycheck.received')}
          value={formatNullableMoney(payment.receivedCents)}
          onPress={onEdit}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <LabeledValue
        label={t('payments.paycheck.expectedDate')}
        value={formatWeekdayDate(paycheck.expectedDate, today)}
        onPress={onEdit}
      />
      <LabeledValue
        label={t('payments.paycheck.overdueDate')}
        value={formatWeekdayDate(getOverdueDate(paycheck), today)}
        onPress={onEdit}
      />
      {production.payrollCompany ? (
        <LabeledValue
          label={t('payments.paycheck.payrollCompany')}
          value={production.payrollCompany}
        />
      ) : null}
    </RowGroup>
  );
}

/** A null `value` is displayed as a prompt to add it. */
function LabeledValue({ label, value, ...containerProps }) {
  const { t } = useTranslation();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container accessible style={styles.row} {...containerProps}>
      <AppText>{label}</AppText>
      <AppText
        variant="amount"
        align="right"
        color={value === null ? 'onPrimaryContainer' : 'onSurface'}
        style={styles.value}
      >
        {value ?? t('common.add')}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
