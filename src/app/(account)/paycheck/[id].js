import { useLocalSearchParams } from 'expo-router';

import { PaycheckScreen } from '../../../features/payments/paycheck/PaycheckScreen';

export default function PaycheckRoute() {
  const { id } = useLocalSearchParams();
  return <PaycheckScreen key={id} shootId={id} />;
}
