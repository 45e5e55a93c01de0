import { createProductionIndex } from './createProductionIndex';
import { collectPaidShootIds } from './matching';
import { planDays } from './planDays';
import { planIncome } from './planIncome';
import { planPayments } from './planPayments';
import { readDrafts } from '../rows/readDrafts';

/** Resolves with the Plan of a Table. */
export async function planTable(table, options) {
  const { account, restoresDeleted } = options;
  const { dayDrafts, incomeDrafts, rowErrors, rowWarnings } = await readDrafts(table, options);
  const productionIndex = createProductionIndex(account);
  const paidShootIds = collectPaidShootIds(Object.values(account.payments));

  const allDays = await planDays(dayDrafts, { productionIndex, paidShootIds }, options);
  const isDeletedDay = ({ shoot }) => account.deletedIds.has(shoot.id);
  const days = allDays.filter((day) => restoresDeleted || !isDeletedDay(day));
  const shoots = days.filter(({ isNew }) => isNew).map(({ shoot }) => shoot);

  const unpaidDays = days.filter(({ shoot }) => !paidShootIds.has(shoot.id));
  const wages = await planPayments(unpaidDays, options);
  const income = await planIncome(incomeDrafts, productionIndex, options);
  const allPayments = [
    ...wages.payments,
    ...income.filter(({ isNew }) => isNew).map(({ payment }) => payment),
  ];
  const newShootIds = new Set(shoots.map(({ id }) => id));
  const isDeletedPayment = ({ id, shootIds }) =>
    account.deletedIds.has(id) && !shootIds.some((shootId) => newShootIds.has(shootId));
  const payments = allPayments.filter((payment) => restoresDeleted || !isDeletedPayment(payment));

  const newlyPaidIds = collectPaidShootIds(payments);
  const isNewlyPaid = ({ shoot }) => newlyPaidIds.has(shoot.id);
  const newlyPaidDays = days.filter(isNewlyPaid);
  const duplicates = [...days.filter((day) => !isNewlyPaid(day)), ...income]
    .filter(({ isNew }) => !isNew)
    .map(({ draft: { rowNumber, title, date, fields } }) => ({
      rowNumber,
      title: title ?? fields.payerName,
      date,
    }));
  const duplicateRowNumbers = new Set(duplicates.map(({ rowNumber }) => rowNumber));
  return {
    records: {
      productions: productionIndex.listNewProductions([...shoots, ...payments]),
      paychecks: wages.paychecks,
      payments,
      shoots,
    },
    profileChanges: {},
    duplicates,
    rowErrors,
    rowWarnings: [...rowWarnings, ...wages.rowWarnings].filter(
      ({ rowNumber }) => !duplicateRowNumbers.has(rowNumber),
    ),
    paidOnWorkDateCount: newlyPaidDays.filter(({ draft }) => draft.isPaidOnWorkDate).length,
    newlyPaidCount: newlyPaidDays.filter(({ isNew }) => !isNew).length,
    deletedCount: allDays.filter(isDeletedDay).length + allPayments.filter(isDeletedPayment).length,
    defaultRoleCount: days.filter(({ draft, isNew }) => isNew && draft.fields.roleType === null)
      .length,
    skippedFileCount: 0,
  };
}
