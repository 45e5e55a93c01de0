import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildLaterDaysQuestion, buildRenameQuestion, ScopeSheet } from './ScopeSheet';
import { ShootEditor } from './ShootEditor';
import { createEditResolver, getFormValues } from './shootForm';
import { useAutofill } from './useAutofill';
import { useRecordForm, useRetainedSelector } from '../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../common/navigation/NotFoundScreen';
import { buildEditedShoot } from '../../domain/shoots/buildDraftShoot';
import { planShootEdit } from '../../domain/shoots/shootEdit';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { selectDay, selectProductionShoots } from '../../store/selectors';

export function EditShootScreen({ shootId }) {
  const day = useRetainedSelector((state) => selectDay(state, shootId));
  return day ? <EditShootForm day={day} /> : <NotFoundScreen />;
}

function EditShootForm({ day }) {
  const { t } = useTranslation();
  const { editShoot } = useActions();
  const [{ shoot: initialShoot, production: initialProduction }] = useState(day);
  const productionShoots = useStore((state) => selectProductionShoots(state, day.production.id));
  const [question, setQuestion] = useState(null);
  const { form, buildEdit, getChanges } = useRecordForm('shoots', initialShoot, {
    resolver: createEditResolver(initialShoot),
    getValues: (shoot) => getFormValues(shoot, initialProduction),
    shouldFocusError: false,
  });
  const autofill = useAutofill(form, {
    initialShoot,
    initialProduction,
    savedProduction: initialProduction,
    buildShoot: (entries) => buildEditedShoot(entries, initialShoot),
  });

  /** Resolves with 'all', 'one', or null when the actor closes the sheet. */
  async function askScope(content) {
    const scope = await new Promise((onAnswer) => setQuestion({ ...content, onAnswer }));
    setQuestion(null);
    return scope;
  }

  /** Resolves with the options of `editShoot`, or null if the actor closes a question. */
  async function confirmScopes({ production, fields }) {
    const plan = planShootEdit(day.shoot, getChanges(fields), {
      production,
      initialProduction,
      productionShoots,
    });
    const { productionChanges, laterDayChanges, changedTerms } = plan;
    if (plan.needsTitleScope) {
      const scope = await askScope(
        buildRenameQuestion(initialProduction, production, productionShoots.length),
      );
      if (scope !== 'all') {
        return scope && { productionChanges, movesShoot: true };
      }
    }
    const scope =
      laterDayChanges.length > 0
        ? await askScope(buildLaterDaysQuestion(production, changedTerms, laterDayChanges.length))
        : 'one';
    return scope && { productionChanges, laterDayChanges: scope === 'all' ? laterDayChanges : [] };
  }

  return (
    <>
      <ShootEditor
        title={t('editor.editTitle')}
        form={form}
        autofill={autofill}
        savedDay={day}
        confirmSave={confirmScopes}
        onSave={({ fields }, options) => editShoot(buildEdit(fields), options)}
      />
      {question && <ScopeSheet key={question.title} {...question} />}
    </>
  );
}
