import { PaymentEditor } from './PaymentEditor';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { goBack } from '../../../components/layout/goBack';
import { useStore } from '../../../hooks/useStore';

export function EditPaymentScreen({ paymentId }) {
  const payment = useStore((state) => state.payments[paymentId]);
  const productionTitle = useStore((state) => state.productions[payment?.productionId]?.title);

  if (!payment) {
    return <NotFoundScreen />;
  }
  return <PaymentEditor payment={payment} productionTitle={productionTitle} onSaved={goBack} />;
}
