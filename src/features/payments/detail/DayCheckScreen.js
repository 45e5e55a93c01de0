import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExpectedCheckDetail } from './ExpectedCheckDetail';
import { ReceivedCheckDetail } from './ReceivedCheckDetail';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useActions } from '../../../hooks/useActions';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { selectDay, selectOwedCheck } from '../../../store/selectors';

/** Shows a day's latest received check, or its expected check if it is unpaid. */
export function DayCheckScreen({ shootId }) {
  const { t } = useTranslation();
  const { deletePayment } = useActions();
  const day = useStore((state) => selectDay(state, shootId));
  const expectedCheck = useClockSelector((state, clock) => selectOwedCheck(state, clock, shootId));
  const payment = day?.payments.at(-1);

  if (!day) {
    return <NotFoundScreen />;
  }
  if (payment) {
    return (
      <ReceivedCheckDetail
        key={payment.id}
        payment={payment}
        onDelete={() => deletePayment(payment.id)}
      />
    );
  }
  if (expectedCheck) {
    return <ExpectedCheckDetail check={expectedCheck} />;
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('payments.check.title')} subtitle={day.production.title} />}
    >
      <EmptyState
        icon="wallet-outline"
        title={t('payments.check.notOwed.title')}
        message={t('payments.check.notOwed.message')}
        actionLabel={t('payments.days.shoot')}
        onAction={() => router.navigate(`/shoot/${shootId}`)}
      />
    </ScrollScreen>
  );
}
