import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckLayout } from './CheckLayout';
import { DaysSection } from './DaysSection';
import { LabeledValue } from './LabeledValue';
import { LateFeeCard } from './LateFeeCard';
import { ReceivedCheckCard } from './ReceivedCheckCard';
import { DeletePaymentButton } from '../../../common/payments/DeletePaymentButton';
import { ReceivedCheckRow } from '../../../common/payments/ReceivedCheckRow';
import { CheckReviewItems } from '../../../common/review/ReviewItems';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useSave } from '../../../components/overlay/useSave';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatMoney } from '../../../domain/money';
import { sumGrossCents } from '../../../domain/pay/dayPay';
import { isUntaxed } from '../../../domain/payments/allocation';
import { listOwedDays } from '../../../domain/payments/checkStatus';
import { findRepeatedPayment } from '../../../domain/payments/duplicatePayments';
import { isReimbursement, isWages } from '../../../domain/payments/incomeKinds';
import { isPaidByInvoice } from '../../../domain/payments/invoices';
import { listLateFees } from '../../../domain/payments/lateFees';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectLedger, selectRates } from '../../../store/selectors';
import { CommissionOffer } from '../../expenses/CommissionOffer';
import { FollowUpSection } from '../followUps/FollowUpSection';
import { StubPhotoSection } from '../StubPhotoSection';

/** `onDelete` deletes the dated `payment`, and `onDeleted` runs if that succeeded. */
export function ReceivedCheckDetail({ payment, onDelete, onDeleted }) {
  const { t } = useTranslation();
  const today = useToday();
  const ledger = useStore(selectLedger);
  const check = ledger.getCheck(payment);
  const { lateFeeRules } = useStore(selectRates);
  const { days } = check;
  const isMarkedPartial = payment.isPartial && check.isGrossEstimated;
  const hasDays = days.length > 0;
  const lateFees = listLateFees(check, { lateFeeRules, today });
  const [shortDay] = listOwedDays(check);
  const otherPayments = [...new Set(days.flatMap((day) => day.payments))].filter(
    ({ id }) => id !== payment.id,
  );
  const openEditor = () => router.navigate(`/payment/${payment.id}/edit`);
  const isRepeated = [payment, ...otherPayments].some((dayPayment) =>
    findRepeatedPayment(ledger.getCheck(dayPayment), ledger),
  );
  const deletionMessage = isRepeated
    ? t('payments.deletion.duplicateMessage')
    : t('payments.deletion.message', { count: days.length });

  return (
    <CheckLayout
      check={check}
      today={today}
      title={isWages(payment) ? null : t(`payments.kinds.${payment.kind}`)}
      deleteButton={
        <DeletePaymentButton
          payment={payment}
          label={t('payments.deletion.label')}
          message={deletionMessage}
          onDelete={onDelete}
          onDeleted={onDeleted}
        />
      }
      onEdit={openEditor}
      footer={
        shortDay && (
          <Button
            label={t('payments.check.recordRemainder')}
            onPress={() => router.navigate(`/payment/new?shootId=${shortDay.shoot.id}`)}
          />
        )
      }
    >
      <ReceivedCheckCard check={check} lateFees={lateFees} today={today} />
      <CheckReviewItems check={check} />
      <CommissionOffer paymentId={payment.id} />
      <Section title={t('payments.check.figures')}>
        <ReceivedCheckFigures check={check} onEdit={openEditor} />
        {check.shortfallCents + check.dismissedCents > 0 && (
          <RowGroup>
            {isMarkedPartial && <WholeCheckRow paymentId={payment.id} />}
            <DismissShortfallRow check={check} />
          </RowGroup>
        )}
      </Section>
      <LateFeeCard check={check} lateFees={lateFees} today={today} />
      {hasDays && <DaysSection check={check} lateFees={lateFees} today={today} />}
      {otherPayments.length > 0 && (
        <Section title={t('payments.check.otherChecks', { count: days.length })}>
          <RowGroup>
            {otherPayments.map((otherPayment) => (
              <ReceivedCheckRow key={otherPayment.id} payment={otherPayment} />
            ))}
          </RowGroup>
        </Section>
      )}
      {hasDays && <FollowUpSection check={check} today={today} />}
      <StubPhotoSection paymentId={payment.id} />
    </CheckLayout>
  );
}

/** Reverses the answer "Only a part". */
function WholeCheckRow({ paymentId }) {
  const { t } = useTranslation();
  const { savePayment } = useActions();
  const saveChange = useSave();

  return (
    <ListRow
      leading={<IconCircle icon="pie-chart-outline" />}
      title={t('payments.shortfall.whole')}
      subtitle={t('payments.shortfall.wholeHint')}
      onPress={() => saveChange(() => savePayment({ id: paymentId, isPartial: false }))}
    />
  );
}

/** Dismisses the shortfall of a ReceivedCheck, or restores a dismissed one. */
function DismissShortfallRow({ check: { payment, shortfallCents } }) {
  const { t } = useTranslation();
  const { dismissShortfall, restoreShortfall } = useActions();
  const saveChange = useSave();
  const isDismissed = shortfallCents === 0;
  const labelKey = isDismissed ? 'restore' : 'dismiss';
  const toggleDismissal = isDismissed ? restoreShortfall : dismissShortfall;

  return (
    <ListRow
      leading={<IconCircle icon={isDismissed ? 'flag-outline' : 'checkmark-done'} />}
      title={t(`payments.shortfall.${labelKey}`)}
      subtitle={t(`payments.shortfall.${labelKey}Hint`)}
      onPress={() => saveChange(() => toggleDismissal(payment.id))}
    />
  );
}

function ReceivedCheckFigures({ check, onEdit }) {
  const { t } = useTranslation();
  const { payment, production, days, dueCents, payerName, reimbursedCents, dueReimbursementCents } =
    check;
  const hasStub =
    payment.payStubGrossCents !== null ||
    !(isReimbursement(payment) || (isPaidByInvoice(production) && isUntaxed(payment)));
  const dueKey = dueCents === sumGrossCents(days) ? 'calculatedGross' : 'remainingGross';
  const details = [
    { label: t('payments.form.payer'), value: payerName },
    {
      label: t('payments.form.taxForm'),
      value: payment.taxForm && t(`payments.taxForms.${payment.taxForm}`),
    },
    { label: t('payments.form.checkNumber'), value: payment.checkNumber },
  ];

  function renderAmount(labelKey, cents) {
    const value = cents === null ? null : formatMoney(cents);
    return <LabeledValue label={t(`payments.check.${labelKey}`)} value={value} onPress={onEdit} />;
  }

  return (
    <RowGroup>
      {days.length > 0 && (
        <LabeledValue label={t(`payments.check.${dueKey}`)} value={formatMoney(dueCents)} />
      )}
      {hasStub && renderAmount('stubGross', payment.payStubGrossCents)}
      {renderAmount('received', payment.receivedCents)}
      {isWages(payment) &&
        reimbursedCents + dueReimbursementCents > 0 &&
        renderAmount('reimbursed', reimbursedCents)}
      {dueReimbursementCents > reimbursedCents &&
        renderAmount('notReimbursed', dueReimbursementCents - reimbursedCents)}
      {details
        .filter(({ value }) => value)
        .map((detail) => (
          <LabeledValue key={detail.label} {...detail} />
        ))}
      {payment.note ? <ListRow title={t('payments.form.note')} subtitle={payment.note} /> : null}
    </RowGroup>
  );
}
