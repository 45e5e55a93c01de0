import { PaymentEditor } from './PaymentEditor';
import { useRetainedSelector } from '../../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { useStore } from '../../../hooks/useStore';

export function EditPaymentScreen({ paymentId }) {
  const payment = useRetainedSelector((state) => state.payments[paymentId]);
  const productionTitle = useStore((state) => state.productions[payment?.productionId]?.title);

  if (!payment) {
    return <NotFoundScreen />;
  }
  return <PaymentEditor payment={payment} productionTitle={productionTitle} />;
}
