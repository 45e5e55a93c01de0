import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { listSaveQuestions } from './listSaveQuestions';
import { findUsualPayer, listOwedDays } from './paymentDefaults';
import { buildPaymentFields, buildPaymentValues, createPaymentSchema } from './paymentForm';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useSave } from '../../../components/overlay/useSave';
import { addDistinctIds, listSimilarPayments } from '../../../domain/payments/duplicatePayments';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { mergeFormFields } from '../../../store/recordEdits';
import {
  selectDatedPayments,
  selectDaysById,
  selectLedger,
  selectProductionByTitle,
} from '../../../store/selectors';

// An edit of any other field does not ask again what was confirmed at the last save.
const QUESTIONED_FIELD_NAMES = ['payStubGrossCents', 'receivedCents', 'receivedDate', 'shootIds'];

/** The form of a saved payment, or of the initial fields of one that `isNew`. */
export function usePaymentForm({ payment, productionTitle, isNew, onSaved }) {
  const { savePayment } = useActions();
  const saveChange = useSave();
  const requestConfirmation = useConfirm();
  const today = useToday();
  const state = useStore((currentState) => currentState);
  const [initialPayment] = useState(payment);
  const [defaultValues] = useState(() => buildPaymentValues(payment, { productionTitle, today }));
  const form = useForm({
    resolver: zodResolver(createPaymentSchema({ today, daysById: selectDaysById(state) })),
    defaultValues,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { isLeaving, leaveScreen } = useDiscardGuard(isDirty);

  /** Sets `changes`, and with them the usual payer and tax form, unless the actor chose others. */
  function changeSource(changes) {
    const values = form.getValues();
    const previousPayer = findUsualPayer(selectDatedPayments(state), values);
    const { payerName, taxForm } = findUsualPayer(selectDatedPayments(state), {
      ...values,
      ...changes,
    });
    const isUsualPayer =
      (values.payerName || null) === previousPayer.payerName &&
      values.taxForm === previousPayer.taxForm;
    const payerValues = isNew && isUsualPayer && { payerName: payerName ?? '', taxForm };
    for (const [name, value] of Object.entries({ ...changes, ...payerValues })) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors();
  }

  function selectCheck(check) {
    const shootIds = listOwedDays(check).map(({ shoot }) => shoot.id);
    changeSource({ productionId: check.production.id, shootIds });
  }

  /** Returns the payments that the actor confirmed to be other checks, or null to keep editing. */
  async function confirmFields(fields) {
    const draft = { ...initialPayment, ...fields };
    if (fields.productionTitle) {
      draft.productionId = selectProductionByTitle(state, fields.productionTitle)?.id;
    }
    const similarPayments = listSimilarPayments(draft, selectDatedPayments(state));
    const check = selectLedger(state).getCheck(draft);
    for (const question of listSaveQuestions(check, similarPayments, today)) {
      if (!(await requestConfirmation(question))) {
        return null;
      }
    }
    return similarPayments;
  }

  async function saveValues(values) {
    const fields = buildPaymentFields(values, {
      savedPayment: isNew ? null : initialPayment,
      savedTitle: defaultValues.productionTitle,
    });
    if (!isNew && fields.shootIds) {
      // Another device may have added or removed a day since the form opened.
      fields.shootIds = mergeFormFields(
        'payments',
        { shootIds: fields.shootIds },
        initialPayment,
        payment,
      ).shootIds;
    }
    const needsConfirmation =
      values.receivedDate !== null && QUESTIONED_FIELD_NAMES.some((name) => name in fields);
    const distinctPayments = needsConfirmation ? await confirmFields(fields) : [];
    if (distinctPayments === null) {
      return;
    }
    if (distinctPayments.length > 0) {
      fields.distinctPaymentIds = addDistinctIds(payment, distinctPayments);
    }
    if (await saveChange(() => savePayment({ ...fields, id: initialPayment.id }))) {
      leaveScreen(() => onSaved(fields));
    }
  }

  return {
    form,
    isSaveDisabled: isSubmitting || isLeaving,
    selectKind: (kind) => changeSource({ kind }),
    selectCheck,
    saveValues,
  };
}
