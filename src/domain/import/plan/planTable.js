import { createProductionIndex } from './createProductionIndex';
import { collectPaidShootIds } from './matching';
import { planChecks } from './planChecks';
import { planDays } from './planDays';
import { planIncome } from './planIncome';
import { readDrafts } from '../rows/readDrafts';

/** Resolves with the Plan of a Table. */
export async function planTable(table, options) {
  const { account } = options;
  const { dayDrafts, incomeDrafts, rowErrors, rowWarnings } = await readDrafts(table, options);
  const productionIndex = createProductionIndex(account);
  const paidShootIds = collectPaidShootIds(Object.values(account.payments));
  const days = await planDays(dayDrafts, { productionIndex, paidShootIds }, options);
  const isNewlyPaid = ({ draft, shoot }) =>
    draft.payments.length > 0 && !paidShootIds.has(shoot.id);
  const newlyPaidDays = days.filter(isNewlyPaid);
  const checks = await planChecks(newlyPaidDays, options);
  const income = await planIncome(incomeDrafts, productionIndex, options);

  const shoots = days.filter(({ isNew }) => isNew).map(({ shoot }) => shoot);
  const payments = [
    ...checks.payments,
    ...income.filter(({ isNew }) => isNew).map(({ payment }) => payment),
  ];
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
      paychecks: checks.paychecks,
      payments,
      shoots,
    },
    profileChanges: {},
    duplicates,
    rowErrors,
    rowWarnings: [...rowWarnings, ...checks.rowWarnings].filter(
      ({ rowNumber }) => !duplicateRowNumbers.has(rowNumber),
    ),
    paidOnWorkDateCount: newlyPaidDays.filter(({ draft }) => draft.isPaidOnWorkDate).length,
    newlyPaidCount: newlyPaidDays.filter(({ isNew }) => !isNew).length,
    defaultRoleCount: days.filter(({ draft, isNew }) => isNew && draft.fields.roleType === null)
      .length,
    skippedFileCount: 0,
  };
}
