import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShootEditor } from './ShootEditor';
import { getEditChanges } from './shootForm';
import { goBack } from '../../../components/layout/goBack';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectShootRow } from '../../../store/selectors';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';

export function EditShootScreen({ shootId }) {
  const { t } = useTranslation();
  const { saveShoot } = useActions();
  const storedRow = useStore((state) => selectShootRow(state, shootId));
  const [initialRow] = useState(storedRow);

  if (!initialRow) {
    return <NotFoundScreen />;
  }
  // If another device deletes the shoot the form stays, and saving it restores the shoot.
  const row = storedRow ?? initialRow;
  return (
    <ShootEditor
      title={t('shoots.editor.editTitle')}
      row={row}
      onSave={(fields) => saveShoot({ ...row.shoot, ...getEditChanges(fields, initialRow, row) })}
      onSaved={goBack}
    />
  );
}
