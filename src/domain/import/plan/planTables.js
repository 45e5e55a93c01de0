import { createProductionIndex } from './createProductionIndex';
import { collectPaidShootIds } from './matching';
import { planDays } from './planDays';
import { planIncome } from './planIncome';
import { planPayments } from './planPayments';
import { comparePayment, listDayDifferences } from './planUpdates';
import { readDrafts } from '../rows/readDrafts';

const getRowKey = ({ sheetName, rowNumber }) => `${sheetName}/${rowNumber}`;

/** Leaves out the days and checks that the actor deleted, unless they answer otherwise. */
async function planNewRecords(allDays, income, paidShootIds, options) {
  const { account, restoresDeleted } = options;
  const isDeletedDay = ({ shoot }) => account.deletedIds.has(shoot.id);
  const days = allDays.filter((day) => restoresDeleted || !isDeletedDay(day));
  const shoots = days.filter(({ isNew }) => isNew).map(({ shoot }) => shoot);
  const unpaidDays = days.filter(({ shoot }) => !paidShootIds.has(shoot.id));
  const wages = await planPayments(unpaidDays, options);
  const allPayments = [
    ...wages.payments,
    ...income.filter(({ isNew }) => isNew).map(({ payment }) => payment),
  ];
  const newShootIds = new Set(shoots.map(({ id }) => id));
  const isDeletedPayment = ({ id, shootIds }) =>
    account.deletedIds.has(id) && !shootIds.some((shootId) => newShootIds.has(shootId));
  return {
    ...wages,
    days,
    shoots,
    payments: allPayments.filter((payment) => restoresDeleted || !isDeletedPayment(payment)),
    deletedCount: allDays.filter(isDeletedDay).length + allPayments.filter(isDeletedPayment).length,
  };
}

/** Resolves with the Plan of `tables`. */
export async function planTables(tables, options) {
  const { account, updatedIds } = options;
  const { dayDrafts, incomeDrafts, repeatedDrafts, rowErrors, rowWarnings } = await readDrafts(
    tables,
    options,
  );
  const productionIndex = createProductionIndex(account);
  const paidShootIds = collectPaidShootIds(Object.values(account.payments));
  const allDays = await planDays(dayDrafts, { productionIndex, paidShootIds }, options);
  const income = await planIncome(incomeDrafts, productionIndex, options);

  const differences = [
    ...(await listDayDifferences(
      allDays.filter(({ day }) => day),
      options,
    )),
    ...income.flatMap(({ draft, payment, match }) =>
      match ? comparePayment(draft, match, payment) : [],
    ),
  ];
  const acceptedIds = new Set(updatedIds);
  const updates = differences.flatMap(({ id, update }) =>
    acceptedIds.has(id) && update ? { ...update, differenceId: id } : [],
  );
  const changesById = new Map(updates.map(({ id, changes }) => [id, changes]));
  const updatedDays = allDays.map((day) =>
    day.isNew ? day : { ...day, shoot: { ...day.shoot, ...changesById.get(day.shoot.id) } },
  );
  const added = await planNewRecords(updatedDays, income, paidShootIds, options);
  const { days, shoots, payments, paychecks } = added;

  const newlyPaidIds = collectPaidShootIds(payments);
  const isNewlyPaid = ({ shoot }) => newlyPaidIds.has(shoot.id);
  const newlyPaidDays = days.filter(isNewlyPaid);
  const paidHolds = newlyPaidDays.filter(({ shoot }) => shoot.isTentative);
  const differingDrafts = new Set(differences.map(({ draft }) => draft));
  const duplicates = [...days.filter((day) => !isNewlyPaid(day)), ...income]
    .filter(({ isNew, draft }) => !isNew && !differingDrafts.has(draft))
    .map(({ draft }) => draft)
    .concat(repeatedDrafts)
    .map(describeDraft);
  const duplicateRowKeys = new Set(duplicates.map(getRowKey));
  return {
    records: {
      productions: productionIndex.listNewProductions([...shoots, ...payments]),
      paychecks,
      payments,
      shoots,
    },
    updates: [
      ...updates,
      ...paidHolds.map(({ shoot: { id } }) => ({
        collection: 'shoots',
        id,
        changes: { isTentative: false },
      })),
    ],
    differences: differences.map(({ draft, update, ...difference }) => ({
      ...describeDraft(draft),
      ...difference,
      canUpdate: update !== null,
    })),
    duplicates,
    rowErrors,
    rowWarnings: [...rowWarnings, ...added.rowWarnings].filter(
      (warning) => !duplicateRowKeys.has(getRowKey(warning)),
    ),
    paidOnWorkDateCount: newlyPaidDays.filter(({ draft }) => draft.isPaidOnWorkDate).length,
    newlyPaidCount: newlyPaidDays.filter(({ isNew }) => !isNew).length,
    paidHoldCount: paidHolds.length,
    deletedCount: added.deletedCount,
    defaultRoleCount: days.filter(({ draft, isNew }) => isNew && draft.fields.roleType === null)
      .length,
  };
}

function describeDraft({ sheetName, rowNumber, title, date, fields }) {
  return { sheetName, rowNumber, title: title ?? fields.payerName, date };
}
