import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { formatShortDate } from '../../../domain/dateFormat';
import { getOverdueDate } from '../../../domain/payments/checkStatus';
import { useStore } from '../../../hooks/useStore';
import { selectPayrollDelay } from '../../../store/selectors';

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
