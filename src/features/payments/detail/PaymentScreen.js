import { use } from 'react';

import { DayCheckScreen } from './DayCheckScreen';
import { ReceivedCheckDetail } from './ReceivedCheckDetail';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { goBack } from '../../../components/layout/goBack';
import { Screen } from '../../../components/layout/Screen';
import { DetailPaneContext } from '../../../components/layout/SplitView';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';

/** Shows a payment's received check, or the expected check of its days if it has no date. */
export function PaymentScreen({ paymentId }) {
  const { deletePayment } = useActions();
  const isDetailPane = use(DetailPaneContext);
  const payment = useStore((state) => state.payments[paymentId]);
  const shootId = useStore((state) => payment?.shootIds.find((id) => id in state.shoots));
  const { isDeleting, runDeletion } = useDeletion(() => deletePayment(paymentId));

  if (payment?.receivedDate) {
    return (
      <ReceivedCheckDetail
        payment={payment}
        onDelete={runDeletion}
        onDeleted={isDetailPane ? undefined : goBack}
      />
    );
  }
  if (shootId) {
    return <DayCheckScreen shootId={shootId} />;
  }
  return isDeleting ? <Screen /> : <NotFoundScreen />;
}
