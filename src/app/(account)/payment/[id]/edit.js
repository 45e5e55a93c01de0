import { useLocalSearchParams } from 'expo-router';

import { EditPaymentScreen } from '../../../../features/payments/form/EditPaymentScreen';

export default function EditPaymentRoute() {
  const { id } = useLocalSearchParams();
  return <EditPaymentScreen key={id} paymentId={id} />;
}
