import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShootDetail } from './ShootDetail';
import { goBack } from '../../../components/layout/goBack';
import { Screen } from '../../../components/layout/Screen';
import { DetailPaneContext } from '../../../components/layout/SplitView';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectShootRow } from '../../../store/selectors';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';

export function ShootDetailScreen({ shootId }) {
  const { t } = useTranslation();
  const { deleteShoot } = useActions();
  const saveChange = useSave();
  const isDetailPane = use(DetailPaneContext);
  const row = useStore((state) => selectShootRow(state, shootId));
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleDelete() {
    setIsDeleting(true);
    const isDeleted = await saveChange(() => deleteShoot(shootId), t('shoots.detail.deleted'));
    setIsDeleting(isDeleted);
    if (isDeleted && !isDetailPane) {
      goBack();
    }
  }

  if (!row) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ShootDetail row={row} onDelete={handleDelete} />;
}
