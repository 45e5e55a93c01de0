import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/overlay/Sheet';
import { formatShortDate } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { selectLedger } from '../../store/selectors';
import { spacing } from '../../theme';
import { DeletePaymentButton } from '../payments/DeletePaymentButton';
import { formatWorkDates, getPaymentHref } from '../payments/describeCheck';

function translateText(key, values) {
  return i18n.t(`review.rules.duplicate_check.${key}`, values);
}

function formatAmount(cents) {
  return cents === null ? translateText('notEntered') : formatMoney(cents);
}

/** Shows two `payments` that may be one check, and deletes the one that the actor chooses. */
export function CompareChecksSheet({ payments, onClose }) {
  return (
    <Sheet
      title={translateText('sheetTitle')}
      subtitle={translateText('sheetSubtitle')}
      onClose={onClose}
    >
      {payments.map((payment, index) => (
        <ComparedCheck
          key={payment.id}
          payment={payment}
          otherPayment={payments[1 - index]}
          index={index}
          onClose={onClose}
        />
      ))}
    </Sheet>
  );
}

function ComparedCheck({ payment, otherPayment, index, onClose }) {
  const { t } = useTranslation();
  const { deletePayment } = useActions();
  const today = useToday();
  const isOnOwnScreen = usePathname() === getPaymentHref(payment);
  const { days, payerName } = useStore((state) => selectLedger(state).getCheck(payment));
  const rows = [
    [t('payments.check.stubGross'), formatAmount(payment.payStubGrossCents)],
    [t('payments.check.received'), formatAmount(payment.receivedCents)],
    [translateText('days'), days.length > 0 && formatWorkDates(days, today)],
    [t('payments.form.payer'), payerName],
    [t('payments.form.checkNumber'), payment.checkNumber],
    [t('payments.form.note'), payment.note],
  ].filter(([, value]) => value);

  function closeAndDelete() {
    onClose();
    if (isOnOwnScreen) {
      router.replace(getPaymentHref(otherPayment));
    }
    return deletePayment(payment.id);
  }

  return (
    <Card>
      <AppText variant="bodyStrong">
        {translateText('received', { date: formatShortDate(payment.receivedDate, today) })}
      </AppText>
      <View style={styles.rows}>
        {rows.map(([label, value]) => (
          <View key={label} style={styles.row}>
            <Caption>{label}</Caption>
            <AppText variant="captionStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <DeletePaymentButton
        payment={payment}
        message={t('payments.deletion.duplicateMessage')}
        label={translateText('delete')}
        aria-label={translateText(`deleteLabels.${index}`)}
        onDelete={closeAndDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
