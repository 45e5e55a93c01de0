import { useLocalSearchParams } from 'expo-router';

import { PaymentScreen } from '../../../../features/payments/detail/PaymentScreen';

export default function PaymentRoute() {
  const { id } = useLocalSearchParams();
  return <PaymentScreen key={id} paymentId={id} />;
}
