import isEqual from 'lodash.isequal';
import { useRef } from 'react';

import { selectOpenChecks, selectPayerHistory } from './paymentDefaults';
import {
  buildDraftPayment,
  buildPaymentFields,
  buildPaymentValues,
  createPaymentSchema,
} from './paymentForm';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { formatShortDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { listOwedDays } from '../../../domain/payments/checkStatus';
import { listSimilarPayments } from '../../../domain/payments/duplicatePayments';
import { isWages } from '../../../domain/payments/incomeKinds';
import {
  findAmountWarning,
  findFittingCheck,
  findNextDefaultPayer,
  mergeUndatedPayment,
  needsSaveWarnings,
} from '../../../domain/payments/paymentDrafts';
import { useActions } from '../../../hooks/useActions';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import {
  selectDatedPayments,
  selectDaysById,
  selectLedger,
  selectProductionLookup,
} from '../../../store/selectors';

function buildQuestion(key, values) {
  return {
    title: i18n.t(`payments.form.warnings.${key}.title`, values),
    message: i18n.t(`payments.form.warnings.${key}.message`, values),
    confirmLabel: i18n.t('payments.form.saveAnyway'),
    confirmVariant: 'secondary',
    cancelLabel: i18n.t('common.discard.cancel'),
    cancelVariant: 'primary',
  };
}

/** Returns the `useConfirm` questions to ask before the draft ReceivedCheck is saved. */
function listSaveQuestions(check, similarPayments, today) {
  const warning = findAmountWarning(check);
  const date = similarPayments.at(-1)?.receivedDate;
  return [
    warning &&
      buildQuestion(warning.type, {
        amount: formatMoney(warning.amountCents),
        expected: formatMoney(warning.expectedCents),
      }),
    date && buildQuestion('duplicate', { date: formatShortDate(date, today) }),
  ].filter(Boolean);
}

/**
 * The form of a saved `payment`, or of a new one's initial fields.
 * @param {?{ productionId?: string }} [checkFilter] Limits the open checks that `fitCheck` can select.
 *   Without it, the days never follow the amount.
 */
export function usePaymentForm(payment, initialTitle, checkFilter) {
  const { savePaymentEdit } = useActions();
  const requestConfirmation = useConfirm();
  const today = useToday();
  const state = useStore((currentState) => currentState);
  const openChecks = useClockSelector(selectOpenChecks);
  // The days that the form selected itself, or null once the actor has chosen a check.
  const suggestedIdsRef = useRef(payment.shootIds);
  const { form, latestRecord, isNew, buildEdit, getChanges } = useRecordForm('payments', payment, {
    schema: createPaymentSchema({ today, daysById: selectDaysById(state) }),
    getValues: () => buildPaymentValues(payment, { productionTitle: initialTitle, today }),
  });

  /** Sets `changes` to the kind, production or days. A new payment's default payer follows them. */
  function setValues(changes) {
    const payer =
      isNew && findNextDefaultPayer(selectPayerHistory(state), form.getValues(), changes);
    const payerValues = payer && { ...payer, payerName: payer.payerName ?? '' };
    for (const [name, value] of Object.entries({ ...changes, ...payerValues })) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors();
  }

  function setCheck(check) {
    const shootIds = listOwedDays(check).map(({ shoot }) => shoot.id);
    setValues({ productionId: check.production.id, shootIds });
    return shootIds;
  }

  function selectCheck(check) {
    suggestedIdsRef.current = null;
    setCheck(check);
  }

  /** Selects the open check that fits the typed amounts, unless the actor has chosen the days. */
  function fitCheck(amountTexts) {
    const input = { ...form.getValues(), ...amountTexts };
    if (!checkFilter || !isWages(input) || !isEqual(input.shootIds, suggestedIdsRef.current)) {
      return;
    }
    const { productionId } = checkFilter;
    const checks = openChecks.filter(
      ({ production }) => !productionId || production.id === productionId,
    );
    const check = findFittingCheck(checks, buildDraftPayment(payment, input, today)) ?? checks[0];
    if (check) {
      suggestedIdsRef.current = setCheck(check);
    }
  }

  /** Returns `draft` as it will be saved: see `mergeUndatedPayment`. */
  function resolveDraft(draft) {
    return isNew ? mergeUndatedPayment(state.payments, draft) : draft;
  }

  function getFields(values) {
    return buildPaymentFields(values, isNew ? null : form.formState.defaultValues.productionTitle);
  }

  /** Returns the payments that the actor confirmed to be other checks, or null to keep editing. */
  async function confirmSave(values) {
    const { fields, productionTitle } = getFields(values);
    const changes = isNew ? fields : getChanges(fields);
    const draft = resolveDraft({ ...latestRecord, ...changes });
    if (!needsSaveWarnings(draft, changes)) {
      return [];
    }
    if (productionTitle) {
      draft.productionId = selectProductionLookup(state).findByTitle(productionTitle)?.id;
    }
    const ledger = selectLedger(state);
    const check = ledger.getCheck(draft);
    const similarPayments = listSimilarPayments(check, selectDatedPayments(state), ledger);
    for (const question of listSaveQuestions(check, similarPayments, today)) {
      if (!(await requestConfirmation(question))) {
        return null;
      }
    }
    return similarPayments;
  }

  function saveValues(values, distinctPayments) {
    const { fields, productionTitle } = getFields(values);
    return savePaymentEdit(buildEdit(fields), { productionTitle, distinctPayments });
  }

  const selectKind = (kind) => setValues({ kind });
  return { form, isNew, selectKind, selectCheck, fitCheck, resolveDraft, confirmSave, saveValues };
}
