import { useLocalSearchParams } from 'expo-router';

import { NewPaymentScreen } from '../../../features/payments/form/NewPaymentScreen';

export default function NewPaymentRoute() {
  const { shootId, productionId, from } = useLocalSearchParams();
  return (
    <NewPaymentScreen
      shootId={shootId}
      productionId={productionId}
      isOpenedFromCheck={from === 'check'}
    />
  );
}
