import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CheckCard } from './CheckCard';
import { CheckLayout } from './CheckLayout';
import { DaysSection } from './DaysSection';
import { InvoiceCard } from './InvoiceCard';
import { LabeledValue } from './LabeledValue';
import { LateFeeCard } from './LateFeeCard';
import { zPaycheck } from '../../../api/schemas';
import { createExpectedDateSchema } from '../../../common/payments/dateSchemas';
import { STATUS_STYLES } from '../../../common/payments/paymentStatus';
import { CheckReviewItems } from '../../../common/review/ReviewItems';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createDecimalSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { pickChangedFields } from '../../../domain/collections';
import { formatShortDate, formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { sumGrossCents } from '../../../domain/pay/dayPay';
import { calculateTakeHome } from '../../../domain/pay/takeHome';
import { getOverdueDate } from '../../../domain/payments/checkStatus';
import { getExpectedDepositCents } from '../../../domain/payments/expectedChecks';
import { isPaidByInvoice } from '../../../domain/payments/invoices';
import { listLateFees } from '../../../domain/payments/lateFees';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { selectProfile, selectRates, selectUndatedPayment } from '../../../store/selectors';
import { FollowUpButtons } from '../followUps/FollowUpButtons';
import { FollowUpSection } from '../followUps/FollowUpSection';

function getBadge({ daysLate, isDelayed }) {
  if (daysLate > 0) {
    return { tone: 'error', label: i18n.t('payments.check.daysOverdue', { count: daysLate }) };
  }
  return isDelayed
    ? { tone: STATUS_STYLES.delayed.tone, label: i18n.t('payments.status.delayed') }
    : { tone: 'inverse', label: i18n.t('payments.status.expected') };
}

function describeBookedDays({ days, weekDays }) {
  const count = weekDays.length - days.length;
  const amount = formatMoney(sumGrossCents(weekDays));
  return count > 0 ? i18n.t('payments.check.bookedDays', { count, amount }) : null;
}

function describeReimbursements({ reimbursementCents }) {
  const amount = formatMoney(reimbursementCents);
  return reimbursementCents > 0 ? i18n.t('payments.check.plusReimbursements', { amount }) : null;
}

function buildCardContent(check, today) {
  const { production, days } = check;
  const captionKey = check.isEstimate ? 'owedEstimate' : 'owed';
  const payer = production.payrollCompany;
  const date = formatShortDate(check.expectedDate, today);
  return {
    caption: i18n.t(`payments.check.${captionKey}`, { count: days.length }),
    amountCents: check.grossCents,
    details: i18n.t(payer ? 'payments.check.expectedFrom' : 'payments.expectedOn', {
      payer,
      date,
    }),
    message: [describeReimbursements(check), describeBookedDays(check)].filter(Boolean).join(' '),
    badge: getBadge(check),
  };
}

export function ExpectedCheckDetail({ check }) {
  const { t } = useTranslation();
  const today = useToday();
  const { days } = check;
  const isInvoice = isPaidByInvoice(check.production);
  const { lateFeeRules } = useStore(selectRates);
  const taxRatePct = useStore((state) => selectProfile(state).taxRatePct);
  const undatedPayment = useStore((state) => selectUndatedPayment(state, days));
  const [isEditing, setIsEditing] = useState(false);
  const openDueDateSheet = () => setIsEditing(true);
  const lateFees = listLateFees(check, { lateFeeRules, today });
  const formHref = undatedPayment
    ? `/payment/${undatedPayment.id}/edit`
    : `/payment/new?shootId=${days[0].shoot.id}&from=check`;

  return (
    <CheckLayout
      check={check}
      today={today}
      onEdit={openDueDateSheet}
      footer={
        <Button label={t('payments.check.record')} onPress={() => router.navigate(formHref)} />
      }
    >
      <CheckCard {...buildCardContent(check, today)}>
        <FollowUpButtons check={check} lateFees={lateFees} today={today} />
      </CheckCard>
      <CheckReviewItems check={check} />
      {undatedPayment && <Banner message={t('payments.check.undated')} />}
      {isInvoice && <InvoiceCard check={check} />}
      <LateFeeCard check={check} lateFees={lateFees} today={today} />
      <DaysSection check={check} lateFees={lateFees} today={today} />
      <FollowUpSection check={check} today={today} />
      <Section title={t('payments.check.figures')}>
        <RowGroup>
          <LabeledValue
            label={t('payments.check.expectedDate')}
            value={formatWeekdayDate(check.expectedDate, today)}
            onPress={openDueDateSheet}
          />
          <LabeledValue
            label={t('payments.check.overdueDate')}
            value={formatWeekdayDate(check.overdueDate, today)}
            onPress={openDueDateSheet}
          />
          <LabeledValue
            label={t(isInvoice ? 'payments.check.afterOwnTax' : 'payments.check.takeHome')}
            value={formatMoney(calculateTakeHome(check.grossCents, taxRatePct).takeHomeCents)}
          />
          {check.reimbursementCents > 0 && (
            <LabeledValue
              label={t('payments.reimbursements')}
              value={formatMoney(check.reimbursementCents)}
            />
          )}
          {(isInvoice || check.reimbursementCents > 0) && (
            <LabeledValue
              label={t(
                isInvoice && !check.isEstimate
                  ? 'payments.check.deposit'
                  : 'payments.check.estimatedDeposit',
              )}
              value={formatMoney(getExpectedDepositCents(check, taxRatePct))}
            />
          )}
        </RowGroup>
      </Section>
      {isEditing && (
        <DueDateSheet check={check} today={today} onClose={() => setIsEditing(false)} />
      )}
    </CheckLayout>
  );
}

const dueDaysSchema = createDecimalSchema(
  zPaycheck.shape.dueDays,
  i18n.t('payments.validation.dueDays', { maxDays: zPaycheck.shape.dueDays.maxValue }),
);

function DueDateSheet({ check, today, onClose }) {
  const { t } = useTranslation();
  const { setCheckDueDate } = useActions();
  const [initialCheck] = useState(check);
  const dueDateSchema = z.object({
    expectedDate: createExpectedDateSchema(check.weekDays.at(-1)),
    dueDays: dueDaysSchema,
  });
  const form = useForm({
    resolver: zodResolver(dueDateSchema),
    defaultValues: { expectedDate: check.expectedDate, dueDays: String(check.dueDays) },
  });
  const { data: validValues } = dueDateSchema.safeParse(useWatch({ control: form.control }));
  const overdueDate = validValues && formatWeekdayDate(getOverdueDate(validValues), today);

  function saveValues(values) {
    const changes = pickChangedFields(values, initialCheck);
    const shootIds = check.weekDays.map(({ shoot }) => shoot.id);
    return setCheckDueDate(shootIds, changes);
  }

  return (
    <FormSheet
      title={t('payments.dueDate.title')}
      form={form}
      onSave={saveValues}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="expectedDate"
        mode="date"
        label={t('payments.dueDate.expectedDate')}
      />
      {!isPaidByInvoice(check.production) && (
        <TextField
          control={form.control}
          name="dueDays"
          label={t('payments.dueDate.dueDays')}
          hint={overdueDate && t('payments.dueDate.dueDaysHint', { date: overdueDate })}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </FormSheet>
  );
}
