import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DaysSection } from './DaysSection';
import { DismissShortfallRow } from './DismissShortfallRow';
import { DuplicateCheckBanner } from './DuplicateCheckBanner';
import { LateFeeCard } from './LateFeeCard';
import { ProductionSection } from './ProductionSection';
import { ReceivedCheckCard } from './ReceivedCheckCard';
import { ReceivedCheckFigures } from './ReceivedCheckFigures';
import { formatDateRange } from '../../../common/payments/describeCheck';
import { ReceivedCheckRow } from '../../../common/payments/ReceivedCheckRow';
import { selectCommissionWarning } from '../../../common/payments/selectCommissionWarning';
import { Button } from '../../../components/Button';
import { EditButton } from '../../../components/EditButton';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useSave } from '../../../components/overlay/useSave';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { listLateFees } from '../../../domain/payments/lateFees';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectLedger, selectRates } from '../../../store/selectors';
import { CommissionOffer } from '../../expenses/CommissionOffer';
import { selectDuplicatePayments } from '../duplicateSelectors';
import { FollowUpSection } from '../followUps/FollowUpSection';
import { StubPhotoSection } from '../StubPhotoSection';

/** `onDelete` deletes the dated `payment`, and `onDeleted` runs if that succeeded. */
export function ReceivedCheckDetail({ payment, onDelete, onDeleted }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const saveChange = useSave();
  const requestConfirmation = useConfirm();
  const today = useToday();
  const check = useStore((state) => selectLedger(state).getCheck(payment));
  const duplicate = useStore((state) => selectDuplicatePayments(state, today).get(payment.id));
  const commissionWarning = useStore((state) => selectCommissionWarning(state, [payment]));
  const { lateFeeRules } = useStore(selectRates);
  const { production, payerName, days, allocations } = check;
  const hasDays = days.length > 0;
  const lateFees = listLateFees(check, { lateFeeRules, today });
  const shortDay = allocations.find(({ shortfallCents }) => shortfallCents > 0)?.day;
  const otherPayments = [...new Set(days.flatMap((day) => day.payments))].filter(
    ({ id }) => id !== payment.id,
  );
  const openEditor = () => router.navigate(`/payment/${payment.id}/edit`);

  async function confirmAndDelete() {
    const message = duplicate
      ? t('payments.deletion.duplicateMessage')
      : t('payments.deletion.message', { count: days.length });
    const isConfirmed = await requestConfirmation({
      title: t('payments.deletion.title'),
      message: [message, commissionWarning].filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await saveChange(onDelete, t('payments.deletion.success')))) {
      onDeleted?.();
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(
            payment.kind === 'wages' ? 'payments.check.title' : `payments.kinds.${payment.kind}`,
          )}
          subtitle={joinDetails([
            production?.title ?? payerName,
            hasDays && formatDateRange(days, today),
          ])}
          action={<EditButton variant="bodyStrong" onPress={openEditor} />}
        />
      }
      footer={
        shortDay && (
          <Button
            label={t('payments.check.recordRemainder')}
            onPress={() => router.navigate(`/payment/new?shootId=${shortDay.shoot.id}`)}
          />
        )
      }
      onRefresh={syncNow}
    >
      {duplicate && (
        <DuplicateCheckBanner
          payment={payment}
          duplicate={duplicate}
          today={today}
          onDelete={confirmAndDelete}
        />
      )}
      <ReceivedCheckCard check={check} lateFees={lateFees} today={today} />
      <CommissionOffer paymentId={payment.id} />
      <Section title={t('payments.check.figures')}>
        <ReceivedCheckFigures check={check} onEdit={openEditor} />
        {check.shortfallCents + check.dismissedCents > 0 && (
          <RowGroup>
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
      {hasDays && <FollowUpSection days={days} today={today} />}
      <StubPhotoSection paymentId={payment.id} />
      {production && <ProductionSection production={production} />}
      <Button variant="danger" label={t('payments.deletion.label')} onPress={confirmAndDelete} />
    </ScrollScreen>
  );
}
