import { PaycheckDetail } from './PaycheckDetail';
import { useStore } from '../../../hooks/useStore';
import { NotFoundScreen } from '../../../shared/navigation/NotFoundScreen';
import { selectDay } from '../../../store/selectors';

export function PaycheckScreen({ paycheckId }) {
  const row = useStore((state) => selectDay(state, paycheckId));
  return row?.paycheck ? <PaycheckDetail row={row} /> : <NotFoundScreen />;
}
