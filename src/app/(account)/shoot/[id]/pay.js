import { useLocalSearchParams } from 'expo-router';

import { PayScreen } from '../../../../features/pay/calculator/PayScreen';

export default function PayRoute() {
  const { id } = useLocalSearchParams();
  return <PayScreen shootId={id} />;
}
