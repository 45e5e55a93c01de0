import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRateSources } from './editorSelectors';
import { ShootEditor } from './ShootEditor';
import { useServices } from '../../context/ServicesContext';
import { buildDraftShoot } from '../../domain/shoots/buildDraftShoot';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';

export function NewShootScreen() {
  const { t } = useTranslation();
  const { createId, getTimeZone } = useServices();
  const { saveShoot } = useActions();
  const today = useToday();
  const rateSources = useStore(selectRateSources);
  // The id is fixed for the screen, so a repeated save cannot create a second shoot.
  const [shootId] = useState(() => createId());
  const [draft] = useState(() =>
    buildDraftShoot({ date: today, timeZone: getTimeZone() }, rateSources),
  );

  return (
    <ShootEditor
      title={t('shoots.editor.newTitle')}
      row={{ shoot: draft.shoot }}
      initialRateSource={draft.rateSource}
      onSave={(fields) => saveShoot({ ...fields, id: shootId })}
      onSaved={() => router.replace(`/shoot/${shootId}`)}
    />
  );
}
