import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaidPayView } from './PaidPayView';
import { PayEditor } from './PayEditor';
import { UndoWrapButton } from './UndoWrapButton';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { formatShortDate } from '../../../domain/dateFormat';
import { isUnpaidCancellation } from '../../../domain/pay/cancellation';
import { isPaidDay } from '../../../domain/payments/checkStatus';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDay } from '../../../store/selectors';

export function PayScreen({ shootId }) {
  const day = useStore((state) => selectDay(state, shootId));
  return day ? <PayCalculator key={shootId} day={day} /> : <NotFoundScreen />;
}

function PayCalculator({ day }) {
  const { shoot, production } = day;
  const { t } = useTranslation();
  const date = formatShortDate(shoot.date, useToday());
  const [isEditing, setIsEditing] = useState(!isPaidDay(day));
  const header = (
    <ScreenHeader
      title={t('pay.title')}
      subtitle={t('pay.subtitle', { title: production.title, date })}
      action={<UndoWrapButton day={day} />}
    />
  );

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
  return <PayEditor header={header} savedDay={day} />;
}
