import { useLocalSearchParams } from 'expo-router';

import { NewPaymentScreen } from '../../../features/payments/form/NewPaymentScreen';

export default function NewPaymentRoute() {
  const { shootId, productionId, kind, from } = useLocalSearchParams();
  return (
    <NewPaymentScreen
      shootId={shootId}
      productionId={productionId}
      isReimbursement={kind === 'reimbursement'}
      isOpenedFromCheck={from === 'check'}
    />
  );
}
