import { PaymentEditor } from './PaymentEditor';
import { useRetainedSelector } from '../../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { getPaymentProductionId } from '../../../domain/payments/paymentProduction';
import { useStore } from '../../../hooks/useStore';

export function EditPaymentScreen({ paymentId }) {
  const payment = useRetainedSelector((state) => state.payments[paymentId]);
  const productionId = useStore(
    (state) => payment && getPaymentProductionId(payment, state.shoots),
  );
  const productionTitle = useStore((state) => state.productions[productionId]?.title);

  if (!payment) {
    return <NotFoundScreen />;
  }
  return <PaymentEditor payment={{ ...payment, productionId }} productionTitle={productionTitle} />;
}
