import { useLocalSearchParams } from 'expo-router';

import { DayListScreen } from '../../../features/editor/dayList/DayListScreen';

export default function DayListRoute() {
  const { productionId, startDate, endDate } = useLocalSearchParams();
  return <DayListScreen productionId={productionId} startDate={startDate} endDate={endDate} />;
}
