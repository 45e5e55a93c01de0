import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash.isequal';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildLaterDaysQuestion, buildRenameQuestion, ScopeSheet } from './ScopeSheet';
import { ShootEditor } from './ShootEditor';
import { getFormValues, shootSchema, untimedShootSchema } from './shootForm';
import { useAutofill } from './useAutofill';
import { NotFoundScreen } from '../../common/navigation/NotFoundScreen';
import { getShootChanges } from '../../common/times/getShootChanges';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { goBack } from '../../components/layout/goBack';
import { useSave } from '../../components/overlay/useSave';
import { pickChangedFields } from '../../domain/collections';
import { buildEditedShoot } from '../../domain/shoots/buildDraftShoot';
import { listChangedTerms, listLaterDayChanges } from '../../domain/shoots/laterDays';
import { normalizeText } from '../../domain/text';
import { pickShootTimes } from '../../domain/times/shootTimes';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { selectDay, selectProductionShoots } from '../../store/selectors';

export function EditShootScreen({ shootId }) {
  const storedDay = useStore((state) => selectDay(state, shootId));
  const [initialDay] = useState(storedDay);
  if (!initialDay) {
    return <NotFoundScreen />;
  }
  // If another device deletes the shoot the form stays, and saving it restores the shoot.
  return <EditShootForm initialDay={initialDay} day={storedDay ?? initialDay} />;
}

/** Merged times can contradict each other, so they are validated only once the actor edits them. */
function createResolver(initialShoot) {
  return (values, ...parameters) => {
    const keepsTimes = isEqual(pickShootTimes(values), pickShootTimes(initialShoot));
    return zodResolver(keepsTimes ? untimedShootSchema : shootSchema)(values, ...parameters);
  };
}

function EditShootForm({ initialDay, day }) {
  const { t } = useTranslation();
  const { editShoot } = useActions();
  const saveChange = useSave();
  const { shoot: initialShoot, production: initialProduction } = initialDay;
  const productionShoots = useStore((state) => selectProductionShoots(state, day.production.id));
  const [question, setQuestion] = useState(null);
  const form = useForm({
    resolver: createResolver(initialShoot),
    defaultValues: getFormValues(initialShoot, initialProduction),
    shouldFocusError: false,
  });
  const autofill = useAutofill(form, {
    initialShoot,
    initialProduction,
    savedProduction: initialProduction,
    buildShoot: (entries) => buildEditedShoot(entries, initialShoot),
  });
  const { isDirty, isSubmitting, dirtyFields } = useFormState({ control: form.control });
  const { isLeaving, leaveScreen } = useDiscardGuard(isDirty);

  /** Resolves with 'all', 'one', or null when the actor closes the sheet. */
  async function askScope(content) {
    const scope = await new Promise((onAnswer) => setQuestion({ ...content, onAnswer }));
    setQuestion(null);
    return scope;
  }

  async function saveEdit({ production, lat, lng, ...fields }) {
    // The field shows a rounded pin, which must not replace the saved one.
    const pin = dirtyFields.coordinates ? { lat, lng } : {};
    const changes = {
      // Without the form's zone, a moved pin would set its own.
      ...(dirtyFields.coordinates && { timeZone: form.getValues('timeZone') }),
      ...getShootChanges({ ...fields, ...pin }, initialShoot, day.shoot),
    };
    const hasNewTitle = normalizeText(production.title) !== normalizeText(initialProduction.title);
    const titleScope =
      hasNewTitle && productionShoots.length > 1
        ? await askScope(
            buildRenameQuestion(initialProduction, production, productionShoots.length),
          )
        : 'all';
    if (titleScope === null) {
      return;
    }

    const edit = { shoot: { ...day.shoot, ...changes }, savedShoot: day.shoot };
    const laterDays = titleScope === 'all' ? listLaterDayChanges(edit, productionShoots) : [];
    const termsScope =
      laterDays.length > 0
        ? await askScope(
            buildLaterDaysQuestion(production, listChangedTerms(edit), laterDays.length),
          )
        : 'one';
    if (termsScope === null) {
      return;
    }

    const isSaved = await saveChange(() =>
      editShoot(day.shoot, {
        changes,
        production: hasNewTitle ? production : pickChangedFields(production, initialProduction),
        renamesProduction: titleScope === 'all',
        laterDayChanges: termsScope === 'all' ? laterDays : [],
      }),
    );
    if (isSaved) {
      leaveScreen(goBack);
    }
  }

  return (
    <>
      <ShootEditor
        title={t('editor.editTitle')}
        form={form}
        autofill={autofill}
        savedDay={day}
        isSaving={isSubmitting || isLeaving}
        onSubmit={saveEdit}
      />
      {question && <ScopeSheet key={question.title} {...question} />}
    </>
  );
}
