import Papa from 'papaparse';

import {
  buildEarningsCsv,
  listExportRows,
  listTaxYears,
} from '../../../src/domain/payments/earningsCsv';
import { payments } from '../../../src/i18n/en/payments';
import { buildPayLine, buildDay } from '../../support/factories';

const OPTIONS = {
  today: '2027-01-20',
  labels: {
    columns: Object.fromEntries(
      Object.keys(payments.export.columns).map((column) => [column, column]),
    ),
    roles: { principal: 'Principal' },
    statuses: { expected: 'Expected', paid: 'Paid' },
  },
};

function exportRecord(overrides) {
  return Papa.parse(buildEarningsCsv([buildDay(overrides)], OPTIONS), { header: true }).data[0];
}

describe('buildEarningsCsv', () => {
  test('writes a header and one line for each paycheck', () => {
    const row = buildDay({
      production: { payrollCompany: 'Marquee' },
      paycheck: {},
      payment: {},
    });
    const line =
      '2027-01-12,Harbor Lights,1750.00,1312.50,Principal,Marquee,12.0,Paid,2027-01-19,1312.50,' +
      '1000.00,750.00,0.00,0.00,0.00,0.00,0.00,0.00';

    const csv = buildEarningsCsv([row, row, row], OPTIONS);

    expect(csv.split('\r\n').slice(1)).toEqual([line, line, line]);
  });

  test('starts with one byte-order mark before the header', () => {
    expect(buildEarningsCsv([], OPTIONS)).toMatch(/^\ufeffdate,production,gross,take_home,/);
  });

  test('leaves the received columns empty when the received date is cleared', () => {
    expect(exportRecord({ paycheck: {}, payment: { receivedDate: null } })).toMatchObject({
      status: 'Expected',
      received_date: '',
      received_amount: '',
    });
  });

  test.each(['Love, "Maybe"', 'Café Niño', 'Two\nLines', '1923'])(
    'keeps the title %j unchanged',
    (title) => {
      expect(exportRecord({ production: { title }, paycheck: {} }).production).toBe(title);
    },
  );

  test.each(['=1+1', '-30-', '-25.00', '+1', '@home', ' =1+1', '=1\n+1', '9-1-1', '007'])(
    'marks the title %j as text',
    (title) => {
      expect(exportRecord({ production: { title }, paycheck: {} }).production).toBe(`'${title}`);
    },
  );

  test('marks a payroll company that reads as a formula as text', () => {
    expect(
      exportRecord({ production: { payrollCompany: '=A1' }, paycheck: {} }).payroll_company,
    ).toBe("'=A1");
  });

  test('quotes a title that contains a semicolon', () => {
    const row = buildDay({ production: { title: 'One;Two' }, paycheck: {} });

    expect(buildEarningsCsv([row], OPTIONS)).toContain(',"One;Two",');
  });

  test('writes a negative amount as a number', () => {
    const payLines = [
      buildPayLine(),
      buildPayLine({ id: 'custom_fee', kind: 'other', amountCents: -2500 }),
    ];

    expect(exportRecord({ paycheck: { payLines } }).other).toBe('-25.00');
  });
});

describe('tax years', () => {
  const rows = [
    buildDay({ shoot: { date: '2027-01-12' }, paycheck: {} }),
    buildDay({
      shoot: { date: '2026-12-30' },
      paycheck: {},
      payment: { receivedDate: '2027-01-06' },
    }),
    buildDay({ shoot: { date: '2025-06-01', isCanceled: true }, paycheck: {} }),
    buildDay({ shoot: { date: '2024-06-01' } }),
  ];

  test.each([
    { year: null, yearBasis: 'paid', expected: ['2026-12-30', '2027-01-12'] },
    { year: 2027, yearBasis: 'worked', expected: ['2027-01-12'] },
    { year: 2027, yearBasis: 'paid', expected: ['2026-12-30'] },
  ])(
    'listExportRows returns $expected for the year $year by date $yearBasis',
    ({ expected, ...period }) => {
      expect(listExportRows(rows, period).map(({ shoot }) => shoot.date)).toEqual(expected);
    },
  );

  test.each([
    { yearBasis: 'worked', expected: [2027, 2026] },
    { yearBasis: 'paid', expected: [2027] },
  ])('listTaxYears returns $expected by date $yearBasis', ({ yearBasis, expected }) => {
    expect(listTaxYears(rows, yearBasis)).toEqual(expected);
  });
});
