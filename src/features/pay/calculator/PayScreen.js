import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaidBanner } from './PaidBanner';
import { PayBasisBanner } from './PayBasisBanner';
import { PayEditor } from './PayEditor';
import { PaySummaryCard } from './PaySummaryCard';
import { VoucherCard } from './VoucherCard';
import { useRetainedSelector } from '../../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { PayLineList } from '../../../common/pay/PayLineList';
import { ReimbursementList } from '../../../common/payments/ReimbursementList';
import { useUndoWrap } from '../../../common/times/useClockTransition';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { EqualRow } from '../../../components/layout/EqualRow';
import { goBack } from '../../../components/layout/goBack';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TextButton } from '../../../components/TextButton';
import { formatShortDate } from '../../../domain/dateFormat';
import { isUnpaidCancellation } from '../../../domain/pay/cancellation';
import { getDayPay } from '../../../domain/pay/dayPay';
import { isPaidDay } from '../../../domain/payments/checkStatus';
import { useToday } from '../../../hooks/useToday';
import { selectDay } from '../../../store/selectors';

export function PayScreen({ shootId }) {
  const day = useRetainedSelector((state) => selectDay(state, shootId));
  return day ? <PayCalculator key={shootId} day={day} /> : <NotFoundScreen />;
}

function PayCalculator({ day }) {
  const { shoot, production } = day;
  const { t } = useTranslation();
  const date = formatShortDate(shoot.date, useToday());
  const [isEditing, setIsEditing] = useState(!isPaidDay(day));
  const headerProps = {
    title: t('pay.title'),
    subtitle: t('pay.subtitle', { title: production.title, date }),
    action: <UndoWrapButton day={day} />,
  };
  const header = <ScreenHeader {...headerProps} />;

  if (isUnpaidCancellation(shoot)) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="close-circle-outline"
          title={t('pay.prompts.canceled.title')}
          message={t('pay.noCancellationPay')}
        />
      </ScrollScreen>
    );
  }
  if (isPaidDay(day) && !isEditing) {
    return <PaidPayView header={header} day={day} onEdit={() => setIsEditing(true)} />;
  }
  return <PayEditor {...headerProps} savedDay={day} />;
}

/** A paid day's pay, read-only until the actor chooses to correct it. */
function PaidPayView({ header, day, onEdit }) {
  const { t } = useTranslation();
  const { payLines, basis } = getDayPay(day);
  const footer = (
    <EqualRow>
      <Button variant="secondary" label={t('pay.paid.edit')} onPress={onEdit} />
      <Button
        label={t('pay.paid.viewCheck')}
        onPress={() => router.dismissTo(`/paycheck/${day.shoot.id}`)}
      />
    </EqualRow>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <PaidBanner day={day} message={t('pay.paid.reading')} />
      {basis === 'invalid' && <PayBasisBanner day={day} />}
      <PaySummaryCard day={day} />
      <VoucherCard day={day} />
      <PayLineList payLines={payLines} />
      <ReimbursementList day={day} />
    </ScrollScreen>
  );
}

/** Reverts an accidental tap on Wrap, and leaves the calculator. */
function UndoWrapButton({ day }) {
  const { t } = useTranslation();
  const undoWrap = useUndoWrap(day);

  async function undoAndLeave() {
    if (await undoWrap()) {
      goBack();
    }
  }

  return undoWrap && <TextButton label={t('payClock.actions.undoWrap')} onPress={undoAndLeave} />;
}
