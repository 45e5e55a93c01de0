import { buildPaymentFields, buildPaymentValues, createPaymentSchema } from './paymentForm';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { formatShortDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { listOwedDays } from '../../../domain/payments/checkStatus';
import { listSimilarPayments } from '../../../domain/payments/duplicatePayments';
import {
  findAmountWarning,
  findNextDefaultPayer,
  needsSaveWarnings,
} from '../../../domain/payments/paymentDrafts';
import { useActions } from '../../../hooks/useActions';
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

/** The form of a saved `payment`, or of a new one's initial fields. */
export function usePaymentForm(payment, initialTitle) {
  const { savePaymentEdit } = useActions();
  const requestConfirmation = useConfirm();
  const today = useToday();
  const state = useStore((currentState) => currentState);
  const datedPayments = selectDatedPayments(state);
  const { form, latestRecord, isNew, buildEdit, getChanges } = useRecordForm('payments', payment, {
    schema: createPaymentSchema({ today, daysById: selectDaysById(state) }),
    getValues: () => buildPaymentValues(payment, { productionTitle: initialTitle, today }),
  });

  /** Sets `changes` to the kind, production or days. A new payment's default payer follows them. */
  function setValues(changes) {
    const payer = isNew && findNextDefaultPayer(datedPayments, form.getValues(), changes);
    const payerValues = payer && { ...payer, payerName: payer.payerName ?? '' };
    for (const [name, value] of Object.entries({ ...changes, ...payerValues })) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors();
  }

  function selectCheck(check) {
    const shootIds = listOwedDays(check).map(({ shoot }) => shoot.id);
    setValues({ productionId: check.production.id, shootIds });
  }

  function getFields(values) {
    return buildPaymentFields(values, isNew ? null : form.formState.defaultValues.productionTitle);
  }

  /** Returns the payments that the actor confirmed to be other checks, or null to keep editing. */
  async function confirmSave(values) {
    const { fields, productionTitle } = getFields(values);
    const changes = isNew ? fields : getChanges(fields);
    const draft = { ...latestRecord, ...changes };
    if (!needsSaveWarnings(draft, changes)) {
      return [];
    }
    if (productionTitle) {
      draft.productionId = selectProductionLookup(state).findByTitle(productionTitle)?.id;
    }
    const similarPayments = listSimilarPayments(draft, datedPayments);
    const check = selectLedger(state).getCheck(draft);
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
  return { form, isNew, selectKind, selectCheck, confirmSave, saveValues };
}
