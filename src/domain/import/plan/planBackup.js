import isEqual from 'lodash.isequal';

import { createProductionIndex } from './createProductionIndex';
import { collectPaidShootIds, pairItems } from './matching';
import { zRecordBatch } from '../../../api/schemas';
import { getRelinkedExpenseId } from '../../earnings/commissions';
import { parseRecord } from '../../limits';
import { isUnpaidCancellation } from '../../pay/cancellation';
import { DEFAULT_TAX_RATE_PCT, RECORD_DEFAULTS } from '../../recordDefaults';
import { normalizeText } from '../../text';

// Excludes `photoUrl`, because an export contains no files.
const { photoUrl: _photoUrl, ...PROFILE_DEFAULTS } = {
  ...RECORD_DEFAULTS.profiles,
  taxRatePct: DEFAULT_TAX_RATE_PCT,
};

const ID_RULE = { getKey: ({ id }) => id };
// The values that match an exported record to an account's record with a different id.
const CONTENT_KEYS = {
  shoots: (shoot) => [shoot.productionId, shoot.date, isUnpaidCancellation(shoot)],
  payments: (payment) => [
    payment.kind,
    payment.productionId,
    payment.receivedDate,
    payment.payStubGrossCents ?? payment.receivedCents,
  ],
  expenses: (expense) => [expense.date, expense.category, expense.amountCents, expense.miles],
  contacts: (contact) => [normalizeText(contact.name), contact.phone, contact.email],
  budgetCategories: (category) => [category.month, normalizeText(category.name)],
};

/** Returns null for an invalid record. A list that a merge left over its limit is valid. */
function parseExportedRecord(collection, value) {
  try {
    return parseRecord(zRecordBatch.shape[collection].unwrap().element, value, value);
  } catch {
    return null;
  }
}

/** Validates each record. Its position within its collection serves as its row number. */
async function parseRecords(backup, mapInChunks) {
  const collections = Object.keys(zRecordBatch.shape);
  const records = Object.fromEntries(collections.map((collection) => [collection, []]));
  const productionIds = new Set();
  const items = collections.flatMap((collection) =>
    (backup[collection] ?? []).map((value, index) => ({ collection, value, rowNumber: index + 1 })),
  );
  const errors = await mapInChunks(items, ({ collection, value, rowNumber }) => {
    const record = parseExportedRecord(collection, value);
    if (!record || (collection === 'shoots' && !productionIds.has(record.productionId))) {
      return { rowNumber, code: 'damaged_record', value: collection };
    }
    if (record.deletedAt === null) {
      records[collection].push(record);
      if (collection === 'productions') {
        productionIds.add(record.id);
      }
    }
    return [];
  });
  return { records, rowErrors: errors.flat() };
}

/** Restores only the settings that this account has left at their defaults. */
function getProfileChanges(exportedProfile, profile) {
  const fields = Object.keys(PROFILE_DEFAULTS).filter(
    (field) =>
      isEqual(profile[field], PROFILE_DEFAULTS[field]) &&
      !isEqual(profile[field], exportedProfile[field]),
  );
  return Object.fromEntries(fields.map((field) => [field, exportedProfile[field]]));
}

/** Points the references of `record` at the account's ids, given by collection and exported id. */
function replaceReferences(record, accountIds) {
  const result = { ...record };
  for (const name of ['production', 'shoot', 'payment']) {
    const getAccountId = (id) => accountIds[`${name}s`]?.get(id) ?? id;
    if (`${name}Id` in record) {
      result[`${name}Id`] = getAccountId(record[`${name}Id`]);
    }
    if (`${name}Ids` in record) {
      result[`${name}Ids`] = [...new Set(record[`${name}Ids`].map(getAccountId))];
    }
  }
  return result;
}

/** Resolves with the Plan of a JSON export. Records keep their ids, except for productions. */
export async function planBackup(backup, { account, mapInChunks }) {
  const { records, rowErrors } = await parseRecords(backup, mapInChunks);
  const productionIndex = createProductionIndex(account);
  const productionIdPairs = await mapInChunks(records.productions, ({ id, title, ...details }) => [
    id,
    id in account.productions ? id : productionIndex.resolveId(title, details),
  ]);
  const accountIds = { productions: new Map(productionIdPairs) };

  function listNewRecords(collection) {
    const items = records[collection].map((record) => replaceReferences(record, accountIds));
    const contentRule = {
      getKey: (record) => CONTENT_KEYS[collection]?.(record).join('/') ?? null,
    };
    // One date can have a shoot, a fitting and a hold.
    const kindRule = {
      ...contentRule,
      isMatch: (item, match) =>
        item.workType === match.workType && item.isTentative === match.isTentative,
    };
    const rules = [ID_RULE, kindRule, contentRule];
    const pairs = pairItems(items, Object.values(account[collection]), rules);
    accountIds[collection] = new Map([...pairs].map(([item, match]) => [item.id, match.id]));
    return items.filter((item) => !pairs.has(item));
  }

  const shoots = listNewRecords('shoots');
  // False for a shoot that the account has under another id. Its exported paycheck and wardrobe
  // items are skipped.
  const isRestoredDay = (id) => (accountIds.shoots.get(id) ?? id) === id;
  const restoredItemIds = new Set(
    records.wardrobeItems.filter(({ shootId }) => isRestoredDay(shootId)).map(({ id }) => id),
  );
  const exportedIds = new Set(records.payments.map(({ id }) => id));
  const paidShootIds = collectPaidShootIds(
    Object.values(account.payments).filter(({ id }) => !exportedIds.has(id)),
  );
  const payments = listNewRecords('payments').filter(
    ({ shootIds }) => !shootIds.some((id) => paidShootIds.has(id)),
  );
  // A commission's id is derived from its payment's, and the account's payment may have another id.
  records.expenses = records.expenses.map((expense) => {
    const paymentId = accountIds.payments.get(expense.paymentId);
    return paymentId ? { ...expense, id: getRelinkedExpenseId(expense, paymentId) } : expense;
  });
  const contacts = listNewRecords('contacts');
  const titles = new Map(records.productions.map(({ id, title }) => [id, title]));
  const newPaymentIds = new Set(payments.map(({ id }) => id));
  const duplicateRecords = [
    ...records.shoots.filter(({ id }) => accountIds.shoots.has(id)),
    ...records.payments.filter(({ id, receivedDate }) => receivedDate && !newPaymentIds.has(id)),
  ];

  return {
    records: {
      productions: productionIndex.listNewProductions([...shoots, ...payments, ...contacts]),
      paychecks: listNewRecords('paychecks').filter(({ id }) => isRestoredDay(id)),
      wardrobeItems: listNewRecords('wardrobeItems').filter(({ id }) => restoredItemIds.has(id)),
      followUps: listNewRecords('followUps'),
      payments,
      shoots,
      contacts,
      expenses: listNewRecords('expenses'),
      goals: listNewRecords('goals'),
      budgetCategories: listNewRecords('budgetCategories'),
    },
    profileChanges: getProfileChanges(records.profiles[0] ?? account.profile, account.profile),
    duplicates: duplicateRecords.map((record) => ({
      rowNumber: null,
      title: titles.get(record.productionId) ?? record.payerName,
      date: record.date ?? record.receivedDate,
    })),
    rowErrors,
    rowWarnings: [],
    skippedFileCount: records.attachments.length,
  };
}
