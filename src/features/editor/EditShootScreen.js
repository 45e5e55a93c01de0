import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renameProduction } from './renameProduction';
import { ShootEditor } from './ShootEditor';
import { getEditChanges } from './shootForm';
import { goBack } from '../../components/layout/goBack';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { NotFoundScreen } from '../../shared/navigation/NotFoundScreen';
import { saveShoot } from '../../store/actions';
import { selectDay } from '../../store/selectors';

export function EditShootScreen({ shootId }) {
  const { t } = useTranslation();
  const { runTransaction } = useActions();
  const storedRow = useStore((state) => selectDay(state, shootId));
  const [initialRow] = useState(storedRow);

  if (!initialRow) {
    return <NotFoundScreen />;
  }
  // If another device deletes the shoot the form stays, and saving it restores the shoot.
  const row = storedRow ?? initialRow;

  function saveFields(fields, { renamesProduction = false } = {}) {
    return runTransaction((transaction) => {
      if (renamesProduction) {
        renameProduction(transaction, row.production.id, fields.production.title);
      }
      saveShoot(transaction, { ...row.shoot, ...getEditChanges(fields, initialRow, row) });
    });
  }

  return (
    <ShootEditor
      title={t('shoots.editor.editTitle')}
      row={row}
      onSave={saveFields}
      onSaved={goBack}
    />
  );
}
