import { ShootDetail } from './ShootDetail';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { Screen } from '../../../components/layout/Screen';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';
import { selectDay } from '../../../store/selectors';

export function ShootDetailScreen({ shootId }) {
  const { deleteShoot } = useActions();
  const day = useStore((state) => selectDay(state, shootId));
  const { isDeleting, runDeletion } = useDeletion((options) => deleteShoot(shootId, options));

  if (!day) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ShootDetail day={day} onDelete={runDeletion} />;
}
