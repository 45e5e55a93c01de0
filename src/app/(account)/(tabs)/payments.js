import { useLocalSearchParams } from 'expo-router';

import { PaymentsScreen } from '../../../features/payments/list/PaymentsScreen';

export default function PaymentsRoute() {
  const { filter, openedAt } = useLocalSearchParams();
  return <PaymentsScreen requestedFilter={filter} openedAt={openedAt} />;
}
