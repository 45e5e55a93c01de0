import { z } from 'zod';

import { zPayment } from '../../../api/schemas';
import { createPastDateSchema } from '../../../common/payments/dateSchemas';
import {
  createMoneySchema,
  createNullableTextSchema,
  createTextSchema,
  formatMoneyField,
} from '../../../components/form/fieldSchemas';
import { formatShortDate } from '../../../domain/dateFormat';
import { MAX_NOTE_LENGTH, MAX_PAYMENT_DAY_COUNT } from '../../../domain/limits';
import { isReimbursement, isWages } from '../../../domain/payments/incomeKinds';
import { i18n } from '../../../i18n';

const amountSchema = createMoneySchema();

const fieldsSchema = zPayment.pick({ kind: true, productionId: true, taxForm: true }).extend({
  payStubGrossCents: amountSchema,
  receivedCents: amountSchema,
  reimbursedCents: amountSchema,
  productionTitle: createNullableTextSchema(),
  shootIds: z.array(z.string()),
  payerName: createNullableTextSchema(),
  checkNumber: createNullableTextSchema(),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});

/**
 * Empties the `fields` that their kind of income lacks. The form keeps those while another kind is
 * selected, so that switching back loses nothing.
 */
function clearUnusedFields(fields) {
  return {
    ...fields,
    ...(!isWages(fields) && { shootIds: [], reimbursedCents: null }),
    ...(isReimbursement(fields) && { payStubGrossCents: null, taxForm: null }),
  };
}

export function createPaymentSchema({ today, daysById }) {
  return fieldsSchema
    .extend({ receivedDate: createPastDateSchema(today).nullable() })
    .superRefine((values, context) => {
      function addError(name, key, options) {
        const message = i18n.t(`payments.validation.${key}`, options);
        context.addIssue({ code: 'custom', path: [name], message });
      }
      const { shootIds, receivedDate, payStubGrossCents, receivedCents, reimbursedCents } =
        clearUnusedFields(values);
      const [firstDate] = shootIds.flatMap((id) => daysById.get(id)?.shoot.date ?? []).sort();

      if (isWages(values) && shootIds.length === 0) {
        addError('shootIds', 'daysRequired');
        return;
      }
      if (shootIds.length > MAX_PAYMENT_DAY_COUNT) {
        addError('shootIds', 'tooManyDays', { maxDays: MAX_PAYMENT_DAY_COUNT });
      }
      if (firstDate && receivedDate !== null && receivedDate < firstDate) {
        addError('receivedDate', 'beforeFirstDay', { date: formatShortDate(firstDate, today) });
      }
      if (receivedCents !== null && reimbursedCents > receivedCents) {
        addError('reimbursedCents', 'aboveReceived');
      }
      // A payment without days needs an amount, since none can be estimated, and a date, since
      // an undated payment is reachable only through its days.
      if (isReimbursement(values) && !receivedCents) {
        addError('receivedCents', 'reimbursementRequired');
      } else if (!firstDate && payStubGrossCents === null && receivedCents === null) {
        addError('payStubGrossCents', 'amountRequired');
      }
      if (!firstDate && receivedDate === null) {
        addError('receivedDate', 'dateRequired');
      }
    });
}

/** Returns the form's input for a saved or new `payment`. One without a date starts at `today`. */
export function buildPaymentValues(payment, { productionTitle, today }) {
  return {
    kind: payment.kind,
    payStubGrossCents: formatMoneyField(payment.payStubGrossCents),
    receivedCents: formatMoneyField(payment.receivedCents),
    reimbursedCents: formatMoneyField(payment.reimbursedCents),
    receivedDate: payment.receivedDate ?? today,
    productionId: payment.productionId,
    productionTitle: productionTitle ?? '',
    shootIds: payment.shootIds,
    payerName: payment.payerName ?? '',
    taxForm: payment.taxForm,
    checkNumber: payment.checkNumber ?? '',
    note: payment.note,
  };
}

/** Returns `payment` with the form's unvalidated input, for the ledger. A bad amount is null. */
export function buildDraftPayment(payment, input, today) {
  return clearUnusedFields({
    ...payment,
    kind: input.kind,
    reimbursedCents: amountSchema.safeParse(input.reimbursedCents).data ?? null,
    payStubGrossCents: amountSchema.safeParse(input.payStubGrossCents).data ?? null,
    receivedCents: amountSchema.safeParse(input.receivedCents).data ?? null,
    receivedDate: input.receivedDate ?? today,
    taxForm: input.taxForm,
    productionId: input.productionId,
    shootIds: input.shootIds,
  });
}

/**
 * Splits the schema's output into record `fields` and a `productionTitle` to link by name. That is
 * null for wages, and while the title still equals the `savedTitle` of a saved payment.
 */
export function buildPaymentFields({ productionTitle, ...values }, savedTitle) {
  const fields = clearUnusedFields(values);
  return isWages(values) || (productionTitle ?? '') === savedTitle
    ? { fields, productionTitle: null }
    : { fields: { ...fields, productionId: null }, productionTitle };
}
