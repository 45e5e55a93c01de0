/** Converts results of `buildShootRow` to the `records` option of `createTestClient`. */
export function buildRecords(rows) {
  const listRecords = (key) => rows.map((row) => row[key]).filter(Boolean);
  return {
    productions: listRecords('production'),
    shoots: listRecords('shoot'),
    paychecks: listRecords('paycheck'),
    paycheckPayments: listRecords('payment'),
  };
}
