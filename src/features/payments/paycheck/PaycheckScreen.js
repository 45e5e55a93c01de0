import { PaycheckDetail } from './PaycheckDetail';
import { useStore } from '../../../hooks/useStore';
import { selectShootRow } from '../../../store/selectors';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';

export function PaycheckScreen({ paycheckId }) {
  const row = useStore((state) => selectShootRow(state, paycheckId));
  return row?.paycheck ? <PaycheckDetail row={row} /> : <NotFoundScreen />;
}
