import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { formatShortDate } from '../../../domain/dateFormat';
import { getOverdueDate } from '../../../domain/payments/paycheckStatus';
import { getPayrollDelay } from '../../../domain/payments/payrollDelay';
import { useStore } from '../../../hooks/useStore';
import { selectPayrollDelays } from '../../../store/selectors';

export function ExpectedDateCard({ control, payrollCompany, dueDays }) {
  const { t } = useTranslation();
  const expectedDate = useWatch({ control, name: 'expectedDate' });
  const { delayDays, source } = getPayrollDelay(useStore(selectPayrollDelays), payrollCompany);
  const overdueDate = getOverdueDate({ expectedDate, dueDays });
  const hintSentences = [
    source === 'history' &&
      t('pay.expectedDate.usualDelay', { company: payrollCompany, count: delayDays }),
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
