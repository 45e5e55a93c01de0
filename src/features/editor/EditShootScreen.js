import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShootEditor } from './ShootEditor';
import { createEditResolver, getFormValues } from './shootForm';
import { useAutofill } from './useAutofill';
import { useRecordForm, useRetainedSelector } from '../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../common/navigation/NotFoundScreen';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { buildEditedShoot } from '../../domain/shoots/buildDraftShoot';
import { planShootEdit } from '../../domain/shoots/shootEdit';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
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

function buildQuestion(name, values) {
  return {
    title: i18n.t(`editor.scope.${name}.title`),
    message: i18n.t(`editor.scope.${name}.message`, values),
    confirmLabel: i18n.t(`editor.scope.${name}.confirm`, values),
  };
}

function buildRenameQuestion(savedProduction, production, shootCount) {
  const titles = { savedTitle: savedProduction.title, newTitle: production.title };
  return buildQuestion('rename', { ...titles, count: shootCount });
}

/** @param {string[]} changedTerms From `planShootEdit`. */
function buildLaterDaysQuestion({ title }, changedTerms, dayCount) {
  const names = changedTerms.map((term) => i18n.t(`editor.scope.laterDays.terms.${term}`));
  const [first, second, third] = names;
  const terms = i18n.t(`editor.scope.laterDays.lists.${names.length}`, { first, second, third });
  return buildQuestion('laterDays', { title, terms, count: dayCount });
}

/**
 * Asks whether a change applies to other days of the production or only to the edited one.
 * @param {{ onAnswer: (scope: 'all' | 'one' | null) => void }} props Closing the sheet gives null.
 */
function ScopeSheet({ title, message, confirmLabel, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onAnswer(null)}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <Button label={confirmLabel} onPress={() => onAnswer('all')} />
      <Button
        variant="secondary"
        label={t('editor.scope.thisShoot')}
        onPress={() => onAnswer('one')}
      />
    </Sheet>
  );
}
