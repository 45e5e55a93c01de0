import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { MoneyField } from '../../../components/form/MoneyField';
import { EqualRow } from '../../../components/layout/EqualRow';

export function AmountFields({ form, hasDays, today }) {
  const { t } = useTranslation();
  const [grossText, receivedText, receivedDate] = useWatch({
    control: form.control,
    name: ['payStubGrossCents', 'receivedCents', 'receivedDate'],
  });

  function handleAmountChange(text, previousText) {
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
          onChangeText={(text) => handleAmountChange(text, grossText)}
        />
        <MoneyField
          control={form.control}
          name="receivedCents"
          label={t('payments.form.amount')}
          onChangeText={(text) => handleAmountChange(text, receivedText)}
        />
      </EqualRow>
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
