import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { MoneyField } from '../../../components/form/MoneyField';
import { EqualRow } from '../../../components/layout/EqualRow';
import { formatMoney, formatMoneyInput } from '../../../domain/money';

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

  const { payment, days, dueCents, isCompared } = draftCheck;
  const hasDays = days.length > 0;
  const offersGross = grossText === '' && dueCents > 0 && !isCompared;

  function fillGross() {
    const text = formatMoneyInput(dueCents);
    form.setValue('payStubGrossCents', text, { shouldDirty: true, shouldValidate: true });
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
        <MoneyField
          control={form.control}
          name="payStubGrossCents"
          label={t('payments.check.stubGross')}
          onChangeText={(text) => handleAmountChange('payStubGrossCents', text, grossText)}
          {...getPlaceholderProps(payment.payStubGrossCents)}
        />
        <MoneyField
          control={form.control}
          name="receivedCents"
          label={t('payments.form.amount')}
          onChangeText={(text) => handleAmountChange('receivedCents', text, receivedText)}
          {...getPlaceholderProps(payment.receivedCents)}
        />
      </EqualRow>
      {offersGross && (
        <ChipRow>
          <Chip
            icon="checkmark"
            tone="primary"
            label={t('payments.form.useGross', { amount: formatMoney(dueCents) })}
            onPress={fillGross}
          />
        </ChipRow>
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
