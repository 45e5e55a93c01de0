import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { MoneyField } from '../../../components/form/MoneyField';
import { EqualRow } from '../../../components/layout/EqualRow';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import { isUntaxed } from '../../../domain/payments/allocation';
import { isReimbursement, isWages } from '../../../domain/payments/incomeKinds';
import { isPaidByInvoice } from '../../../domain/payments/invoices';

// An empty field keeps the amount of an undated check, which its placeholder shows.
function getPlaceholderProps(cents) {
  return cents === null ? {} : { placeholder: formatMoneyInput(cents) };
}

/** A check's two amounts and date. `onChangeAmount` takes `{ [fieldName]: text }` of a typed amount. */
export function AmountFields({ form, draftCheck, today, onChangeAmount }) {
  const { t } = useTranslation();
  const [grossText, receivedText, receivedDate] = useWatch({
    control: form.control,
    name: ['payStubGrossCents', 'receivedCents', 'receivedDate'],
  });

  const { payment, production, days, dueCents, dueReimbursementCents, isCompared } = draftCheck;
  const [isReimbursedOpen, setIsReimbursedOpen] = useState(payment.reimbursedCents !== null);
  const showsReimbursed = isWages(payment) && (isReimbursedOpen || dueReimbursementCents > 0);
  const [hasTypedGross, setHasTypedGross] = useState(grossText !== '');
  const isInvoice = isWages(payment) && isPaidByInvoice(production);
  // An invoice has no stub. The field stays once it has text, or if tax was withheld after all.
  const hasStub =
    !isReimbursement(payment) &&
    (!isInvoice || !isUntaxed(payment) || hasTypedGross || grossText !== '');
  const hasDays = days.length > 0;
  const offer = hasStub
    ? { name: 'payStubGrossCents', text: grossText, cents: dueCents, labelKey: 'useGross' }
    : {
        name: 'receivedCents',
        text: receivedText,
        cents: dueCents + (payment.reimbursedCents ?? dueReimbursementCents),
        labelKey: 'useInvoiceTotal',
      };
  const offersAmount = offer.text === '' && dueCents > 0 && !isCompared;
  const offersReimbursed = hasDays && !showsReimbursed;

  function fillAmount() {
    const text = formatMoneyInput(offer.cents);
    form.setValue(offer.name, text, { shouldDirty: true, shouldValidate: true });
  }

  function handleAmountChange(name, text, previousText) {
    onChangeAmount({ [name]: text });
    // Typing an amount sets an empty date to today. Deleting characters does not.
    const isDeletion = text === '' || text.length === previousText.length - 1;
    if (receivedDate === null && !isDeletion) {
      form.setValue('receivedDate', today, { shouldDirty: true, shouldValidate: true });
    }
    // The error for two empty amounts belongs to the gross field, so either amount revalidates it.
    if (form.getFieldState('payStubGrossCents').invalid) {
      form.trigger('payStubGrossCents');
    }
  }

  return (
    <Card>
      <EqualRow>
        {hasStub && (
          <MoneyField
            control={form.control}
            name="payStubGrossCents"
            label={t('payments.check.stubGross')}
            onChangeText={(text) => {
              setHasTypedGross(true);
              handleAmountChange('payStubGrossCents', text, grossText);
            }}
            {...getPlaceholderProps(payment.payStubGrossCents)}
          />
        )}
        <MoneyField
          control={form.control}
          name="receivedCents"
          label={t('payments.form.amount')}
          onChangeText={(text) => handleAmountChange('receivedCents', text, receivedText)}
          {...getPlaceholderProps(payment.receivedCents)}
        />
      </EqualRow>
      {(offersAmount || offersReimbursed) && (
        <ChipRow>
          {offersAmount && (
            <Chip
              icon="checkmark"
              tone="primary"
              label={t(`payments.form.${offer.labelKey}`, { amount: formatMoney(offer.cents) })}
              onPress={fillAmount}
            />
          )}
          {offersReimbursed && (
            <Chip
              icon="add"
              label={t('payments.form.addReimbursed')}
              onPress={() => setIsReimbursedOpen(true)}
            />
          )}
        </ChipRow>
      )}
      {showsReimbursed && (
        <MoneyField
          control={form.control}
          name="reimbursedCents"
          label={t('payments.form.reimbursed')}
          hint={
            dueReimbursementCents > 0
              ? t('payments.form.dueReimbursedHint', { amount: formatMoney(dueReimbursementCents) })
              : t('payments.form.reimbursedHint')
          }
          placeholder={formatMoneyInput(dueReimbursementCents)}
          onChangeText={() => setIsReimbursedOpen(true)}
        />
      )}
      <DateTimeField
        control={form.control}
        name="receivedDate"
        mode="date"
        label={t('payments.form.date')}
        hint={hasDays && receivedDate === null && t('payments.form.noDateHint')}
        initialPickerValue={today}
        isClearable={hasDays}
      />
    </Card>
  );
}
