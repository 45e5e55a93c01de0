import { ShootDetail } from './ShootDetail';
import { Screen } from '../../../components/layout/Screen';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';
import { selectShootRow } from '../../../store/selectors';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';

export function ShootDetailScreen({ shootId }) {
  const { deleteShoot } = useActions();
  const row = useStore((state) => selectShootRow(state, shootId));
  const { isDeleting, runDeletion } = useDeletion(() => deleteShoot(shootId));

  if (!row) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ShootDetail row={row} onDelete={runDeletion} />;
}
