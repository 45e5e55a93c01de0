import { useLocalSearchParams } from 'expo-router';

import { MileageScreen } from '../../features/expenses/mileage/MileageScreen';

export default function MileageRoute() {
  const { year } = useLocalSearchParams();
  return <MileageScreen key={year} initialYear={Number(year) || null} />;
}
