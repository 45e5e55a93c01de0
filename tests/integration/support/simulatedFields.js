import { buildAdjustment, createTestId } from '../../support/factories';

// A field has few `values`, so that devices often restore an earlier one. The first is the initial.

function buildScalarField(collection, name, values) {
  return {
    key: `${collection}.${name}`,
    collection,
    values,
    readValue: (record) => record[name],
    buildChanges: (_record, value) => ({ [name]: value }),
  };
}

/** The amount of one item of a list. Null removes the item. */
function buildAmountField(collection, name, item) {
  return {
    key: `${collection}.${name}.${item.id}`,
    collection,
    values: [null, 1000, 2500],
    readValue: (record) => record[name].find(({ id }) => id === item.id)?.amountCents ?? null,
    buildChanges(record, amountCents) {
      const otherItems = record[name].filter(({ id }) => id !== item.id);
      return { [name]: amountCents ? [...otherItems, { ...item, amountCents }] : otherItems };
    },
  };
}

function buildLinkField(productionId) {
  return {
    key: `contacts.productionIds.${productionId}`,
    collection: 'contacts',
    values: [false, true],
    readValue: ({ productionIds }) => productionIds.includes(productionId),
    buildChanges({ productionIds }, isLinked) {
      const otherIds = productionIds.filter((id) => id !== productionId);
      return { productionIds: isLinked ? [...otherIds, productionId] : otherIds };
    },
  };
}

/** Day rates that each wrap pays under Standard rules, after a 07:00 call and a 30-minute meal. */
export const DAY_RATE_MULTIPLES = { '19:30': 1.75, '17:30': 1.375, '15:30': 1 };

export const SIMULATED_FIELDS = [
  buildScalarField('shoots', 'rateCents', [100000, 80000, 120000]),
  buildScalarField('shoots', 'wrapTime', Object.keys(DAY_RATE_MULTIPLES)),
  ...['smoke', 'wet'].map((id) =>
    buildAmountField('shoots', 'adjustments', buildAdjustment({ id, isBaseRateAdjustment: false })),
  ),
  buildScalarField('paychecks', 'dueDays', [14, 7, 30]),
  ...['kit', 'car'].map((id) => buildAmountField('paychecks', 'customLines', { id, label: id })),
  buildLinkField(createTestId()),
  buildLinkField(createTestId()),
];
