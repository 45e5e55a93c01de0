import { CSV_LABELS } from '../../../src/common/export/csvLabels';
import {
  buildEarningsCsv,
  listExportRows,
  listTaxYears,
} from '../../../src/domain/export/earningsCsv';
import { selectExportSource, selectYearEarnings } from '../../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../../support/buildState';
import {
  buildDay,
  buildPayment,
  buildProduction,
  buildRecords,
  buildShoot,
  buildWrappedShoot,
} from '../../support/factories';
import { readCsv, sumColumnCents } from '../../support/readCsv';

const ALL_TIME = { year: null, yearBasis: 'worked' };

function exportText(records, period = ALL_TIME) {
  const source = selectExportSource(buildState(records), DEFAULT_CLOCK);
  return buildEarningsCsv(listExportRows(source, period), source, CSV_LABELS);
}

function exportRows(records, period) {
  return readCsv(exportText(records, period));
}

function exportDay(overrides) {
  return exportRows(buildRecords([buildDay(overrides)]))[0];
}

describe('buildEarningsCsv', () => {
  test('starts with one byte-order mark and the columns in their fixed order', () => {
    expect(exportText({})).toBe(
      '\ufeffDate,Production,Gross,Take-home (estimated),Role,Payroll company,Hours,Status,' +
        'Received date,Received amount,Base,Overtime,Meal penalties,Night premium,Fitting,Mileage,' +
        'Adjustments,Other,Stub gross,Shortfall,Income type,State,Tax form,Check number,' +
        'Gross is estimated,Checks,Per diem and reimbursements',
    );
  });

  test('writes a paid day', () => {
    const day = buildDay({
      shoot: { workState: 'CA' },
      production: { payrollCompany: 'Marquee' },
      payment: { payStubGrossCents: 175000, taxForm: 'w2', checkNumber: '4417' },
    });

    expect(
      exportText(buildRecords([day]))
        .split('\r\n')
        .slice(1),
    ).toEqual([
      '2027-01-12,Harbor Lights,1750.00,1312.50,Principal,Marquee,12.0,Paid,2027-01-19,1312.50,' +
        '1000.00,750.00,0.00,0.00,0.00,0.00,0.00,0.00,1750.00,0.00,Wages,CA,W-2,4417,,,0.00',
    ]);
  });

  test('keeps the calculated gross of a short check beside its stub and shortfall', () => {
    expect(exportDay({ payment: { payStubGrossCents: 170000 } })).toMatchObject({
      Gross: '1750.00',
      Status: 'Short',
      'Stub gross': '1700.00',
      Shortfall: '50.00',
    });
  });

  test('leaves estimated amounts empty', () => {
    expect(exportDay({ payment: { receivedCents: null } })).toMatchObject({
      Status: 'Paid',
      'Received amount': '',
      'Stub gross': '',
      Shortfall: '',
    });
  });

  test('leaves the received columns empty when the received date is cleared', () => {
    expect(exportDay({ payment: { receivedDate: null } })).toMatchObject({
      Status: 'Expected',
      'Received date': '',
      'Received amount': '',
    });
  });

  test.each([
    { name: 'a day without times', records: buildRecords([buildDay()]) },
    {
      name: 'a residual without a stub',
      records: { payments: [buildPayment({ kind: 'residual' })] },
    },
  ])('marks the gross of $name as estimated', ({ records }) => {
    expect(exportRows(records)).toMatchObject([{ 'Gross is estimated': 'Yes' }]);
  });

  test('exports a past day that has no paycheck', () => {
    expect(exportDay({ shoot: { date: '2026-11-02' } })).toMatchObject({
      Gross: '1000.00',
      Status: 'Overdue',
    });
  });

  test.each([
    { name: 'a future day', shoot: { date: '2027-01-28' } },
    { name: 'a hold', shoot: { isTentative: true } },
    { name: 'a day canceled without pay', shoot: { isCanceled: true } },
  ])('omits $name', ({ shoot }) => {
    expect(exportRows(buildRecords([buildDay({ shoot, paycheck: {} })]))).toEqual([]);
  });

  test('estimates no withholding for a 1099 payment', () => {
    expect(exportDay({ payment: { taxForm: '1099' } })['Take-home (estimated)']).toBe('1750.00');
  });

  test.each(['Love, "Maybe"', 'Café Niño', 'Two\nLines', '1923'])(
    'keeps the title %j unchanged',
    (title) => {
      expect(exportDay({ production: { title } }).Production).toBe(title);
    },
  );

  test("marks each of the actor's texts that a spreadsheet would convert", () => {
    const row = exportDay({
      production: { title: '9-1-1', payrollCompany: '=A1' },
      payment: { checkNumber: '0042' },
    });

    expect(row).toMatchObject({
      Production: "'9-1-1",
      'Payroll company': "'=A1",
      'Check number': "'0042",
    });
  });

  test('writes a negative amount as a number', () => {
    const customLines = [{ id: 'fee', label: 'Fee', amountCents: -2500 }];

    expect(exportDay({ paycheck: { customLines } }).Other).toBe('-25.00');
  });

  test.each([ALL_TIME, { year: 2027, yearBasis: 'worked' }, { year: 2027, yearBasis: 'paid' }])(
    'gives a residual its own row for the year $year by date $yearBasis',
    (period) => {
      const payments = [
        buildPayment({
          kind: 'residual',
          payerName: 'Backlot',
          payStubGrossCents: 4317,
          receivedCents: 3238,
        }),
      ];

      expect(exportRows({ payments }, period)).toMatchObject([
        {
          Date: '2027-01-19',
          Gross: '43.17',
          Role: '',
          'Payroll company': 'Backlot',
          'Received amount': '32.38',
          'Income type': 'Residual',
        },
      ]);
    },
  );
});

describe('two December days with a short December check and a January remainder', () => {
  const production = buildProduction();
  const shoots = ['2026-12-14', '2026-12-15'].map((date) =>
    buildShoot({ productionId: production.id, date, rateUnit: 'flat' }),
  );
  const records = {
    productions: [production],
    shoots,
    payments: [
      buildPayment({
        shootIds: shoots.map(({ id }) => id),
        receivedDate: '2026-12-22',
        payStubGrossCents: 190000,
        receivedCents: 152000,
      }),
      buildPayment({
        shootIds: [shoots[1].id],
        receivedDate: '2027-01-08',
        payStubGrossCents: 10000,
        receivedCents: 9000,
      }),
    ],
  };

  test.each([ALL_TIME, { year: 2026, yearBasis: 'worked' }])(
    'have one row per day for the year $year by date worked',
    (period) => {
      expect(exportRows(records, period)).toMatchObject([
        { Gross: '1000.00', 'Received date': '2026-12-22', 'Received amount': '800.00' },
        { Gross: '1000.00', 'Received date': '2027-01-08', 'Received amount': '810.00' },
      ]);
    },
  );

  test('have only the shares of the December check in 2026 by date paid', () => {
    expect(exportRows(records, { year: 2026, yearBasis: 'paid' })).toMatchObject([
      { Gross: '1000.00', 'Stub gross': '1000.00', 'Received amount': '800.00' },
      { Gross: '900.00', 'Stub gross': '900.00', 'Received amount': '720.00', Other: '-100.00' },
    ]);
  });

  test('have only the remainder in 2027 by date paid', () => {
    expect(exportRows(records, { year: 2027, yearBasis: 'paid' })).toMatchObject([
      {
        Date: '2026-12-15',
        Gross: '100.00',
        Hours: '',
        'Received amount': '90.00',
        Base: '0.00',
        Other: '100.00',
      },
    ]);
  });

  test("keep the remainder's gross in 2027 once the days are corrected below the first check", () => {
    const correctedShoots = shoots.map((shoot) => ({ ...shoot, rateCents: 80000 }));

    expect(
      exportRows({ ...records, shoots: correctedShoots }, { year: 2027, yearBasis: 'paid' }),
    ).toMatchObject([{ Gross: '100.00', 'Stub gross': '100.00' }]);
  });

  test('are in two tax years', () => {
    expect(listTaxYears(selectExportSource(buildState(records), DEFAULT_CLOCK))).toEqual([
      2027, 2026,
    ]);
  });
});

describe('the CSV by date paid for an $8,615 stub on $8,750 of work', () => {
  const production = buildProduction();
  const shoots = ['07', '08', '09', '10', '11'].map((dayOfMonth) =>
    buildWrappedShoot({ productionId: production.id, date: `2026-12-${dayOfMonth}` }),
  );
  const shootIds = shoots.map(({ id }) => id);
  const stub = buildPayment({ shootIds, receivedDate: '2026-12-22', payStubGrossCents: 861500 });
  const remainder = buildPayment({ shootIds, payStubGrossCents: 13500, receivedCents: null });

  test.each([
    { name: 'before', payments: [stub] },
    { name: 'after', payments: [stub, remainder] },
  ])('has the gross of Earnings $name the remainder arrives', ({ payments }) => {
    const records = { productions: [production], shoots, payments };

    const rows = exportRows(records, { year: 2026, yearBasis: 'paid' });

    expect(sumColumnCents(rows, 'Gross')).toBe(861500);
    expect(selectYearEarnings(buildState(records), 2026).grossCents).toBe(861500);
  });
});
