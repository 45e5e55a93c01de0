import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMPTY_PAYMENT, savePayment } from './paymentActions';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createMoneySchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/MoneyField';
import { pickChangedFields } from '../../../domain/collections';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import { findOpenShortfall } from '../../../domain/payments/shortfall';
import { useActions } from '../../../hooks/useActions';
import { createPastDateSchema } from '../../../shared/payments/dateSchemas';

function createPaymentSchema(today) {
  return z.object({
    receivedCents: createMoneySchema(),
    payStubGrossCents: createMoneySchema(),
    receivedDate: createPastDateSchema(today).nullable(),
  });
}

function buildDefaultValues({ receivedCents, payStubGrossCents, receivedDate }, today) {
  const formatInput = (cents) => (cents === null ? '' : formatMoneyInput(cents));
  return {
    receivedCents: formatInput(receivedCents),
    payStubGrossCents: formatInput(payStubGrossCents),
    receivedDate: receivedDate ?? today,
  };
}

export function PaymentSheet({ row, today, onClose }) {
  const { t } = useTranslation();
  const { runTransaction } = useActions();
  const [initialPayment] = useState(row.payment ?? EMPTY_PAYMENT);
  const form = useForm({
    resolver: zodResolver(createPaymentSchema(today)),
    defaultValues: buildDefaultValues(initialPayment, today),
  });
  const hasDate = useWatch({ control: form.control, name: 'receivedDate' }) !== null;
  const amount = formatMoney(row.paycheck.grossCents);

  function fillMissingDate(amountText) {
    if (!hasDate && amountText !== '') {
      form.setValue('receivedDate', today, { shouldDirty: true });
    }
  }

  function saveValues(values) {
    const changes = pickChangedFields(values, initialPayment);
    return runTransaction((transaction) => savePayment(transaction, row.paycheck.id, changes));
  }

  return (
    <FormSheet
      title={t('payments.payment.title')}
      form={form}
      onSave={saveValues}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="receivedCents"
        label={t('payments.payment.amount')}
        hint={t('payments.payment.amountHint')}
        onChangeText={fillMissingDate}
      />
      <MoneyField
        control={form.control}
        name="payStubGrossCents"
        label={t('payments.paycheck.stubGross')}
        hint={
          findOpenShortfall(row)
            ? t('payments.payment.correctionHint', { amount })
            : t('payments.payment.stubGrossHint', { amount })
        }
      />
      <DateTimeField
        control={form.control}
        name="receivedDate"
        mode="date"
        label={t('payments.payment.date')}
        hint={hasDate ? undefined : t('payments.payment.noDateHint')}
        initialPickerValue={today}
        isClearable
      />
    </FormSheet>
  );
}
