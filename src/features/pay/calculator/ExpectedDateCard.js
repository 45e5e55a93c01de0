import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createExpectedDateSchema } from '../../../common/payments/dateSchemas';
import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { formatShortDate } from '../../../domain/dateFormat';
import { getOverdueDate, isPaidDay } from '../../../domain/payments/checkStatus';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { selectDayCheck, selectPayrollDelay } from '../../../store/selectors';

/** Returns the Day's expected `check`, null for a paid day or a hold, and the `form` of its date. */
export function useExpectedDateForm(day) {
  const check = useClockSelector((state, clock) => selectDayCheck(state, clock, day.shoot.id));
  const form = useForm({
    resolver: zodResolver(
      z.object({ expectedDate: createExpectedDateSchema(check?.days.at(-1) ?? day) }),
    ),
    values: { expectedDate: check?.expectedDate ?? day.shoot.date },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control: form.control });

  function getCheckChanges({ expectedDate }) {
    // `check` is also null after another device deletes the shoot, which the save restores.
    const shootIds = (check?.days ?? [day]).map(({ shoot }) => shoot.id);
    return isDirty && !isPaidDay(day) ? { shootIds, expectedDate } : null;
  }

  return { check, form, getCheckChanges };
}

export function ExpectedDateCard({ control, check }) {
  const { t } = useTranslation();
  const { production, days, dueDays } = check;
  const expectedDate = useWatch({ control, name: 'expectedDate' });
  const { delayDays, source } = useStore((state) =>
    selectPayrollDelay(state, production, days.at(-1).shoot.date),
  );
  const overdueDate = getOverdueDate({ expectedDate, dueDays });
  const hintSentences = [
    days.length > 1 && t('pay.expectedDate.sharedCheck', { dayCount: days.length }),
    source === 'history' &&
      t('pay.expectedDate.usualDelay', { company: production.payrollCompany, count: delayDays }),
    t('pay.expectedDate.overdueFrom', { date: formatShortDate(overdueDate) }),
  ];
  return (
    <Card>
      <DateTimeField
        control={control}
        name="expectedDate"
        mode="date"
        label={t('pay.expectedDate.label')}
        hint={hintSentences.filter(Boolean).join(' ')}
      />
    </Card>
  );
}
