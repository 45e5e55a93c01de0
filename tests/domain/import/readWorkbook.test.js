import { planFile } from './support';
import { buildWorkbook, editWorkbook } from '../../support/importFiles';

const HEADER = ['Date', 'Show', 'Gross'];
const ROW = ['5/4/26', 'Pine Ridge', 200];
const SHEET_PATH = 'xl/worksheets/sheet0.xml';

/** Plans a sheet of `rows` after the `editWorkbook` replacements. */
function planSheet(rows, replacementsByPath = {}) {
  return planFile(editWorkbook(buildWorkbook({ Jobs: rows }), replacementsByPath));
}

function planMergedSheet(rows, range) {
  const xml = `<mergeCells><mergeCell ref="${range}"/></mergeCells>$&`;
  return planSheet(rows, { [SHEET_PATH]: ['</worksheet>', xml] });
}

describe('a cell', () => {
  test('gives the value of a date, a time and a calculation', async () => {
    const cells = [{ dateSerial: 46267 }, 'Pine Ridge', 215.04999999999998, { dateSerial: 7 / 24 }];

    const { records } = await planSheet([[...HEADER, 'Call'], cells]);

    expect(records.shoots).toMatchObject([
      { date: '2026-09-02', rateCents: 21505, callTime: '07:00' },
    ]);
  });

  test.each(['1', 'true'])('counts its date from 1904 with date1904="%s"', async (flag) => {
    const plan = await planSheet([HEADER, [{ dateSerial: 44805 }, 'Pine Ridge', 200]], {
      'xl/workbook.xml': ['<sheets>', `<workbookPr date1904="${flag}"/>$&`],
    });

    expect(plan.startDate).toBe('2026-09-02');
  });

  test.each(['2026-05-04T19:30:00', '2026-05-04T19:30:00.000Z', '19:30:00'])(
    'of ISO type with %s keeps its wall-clock time',
    async (value) => {
      const { records } = await planSheet(
        [
          [...HEADER, 'Call'],
          [...ROW, 1],
        ],
        {
          [SHEET_PATH]: ['><v>1</v>', ` t="d"><v>${value}</v>`],
        },
      );

      expect(records.shoots).toMatchObject([{ callTime: '19:30' }]);
    },
  );

  test.each([
    { formatCode: '[$-409]h:mm', value: 0.4375, expectedCents: 21000 },
    { formatCode: '[h]:mm', value: 1.25, expectedCents: 60000 },
    { formatCode: '0.0&quot; hours&quot;;[Red]0', value: 10.5, expectedCents: 21000 },
  ])('of hours is read by its format $formatCode', async ({ formatCode, value, expectedCents }) => {
    const rows = [
      ['Date', 'Show', 'Hourly rate', 'Hours'],
      ['5/4/26', 'Pine Ridge', 20, { dateSerial: value }],
    ];
    const styles = `<numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>`;

    const plan = await planSheet(rows, {
      'xl/styles.xml': [/<cellXfs>.*<\/cellXfs>/, () => styles],
    });

    expect(plan.grossCents).toBe(expectedCents);
  });

  test('joins the runs of a shared string, without its pronunciation', async () => {
    const { records } = await planSheet([HEADER, ['5/4/26', 0, 200]], {
      [SHEET_PATH]: ['><v>0</v>', ' t="s"><v>0</v>'],
      'xl/sharedStrings.xml': [
        '',
        '<sst><si><r><t>Salt &amp; </t></r><r><t>Pine &#127916;</t></r><rPh><t>x</t></rPh></si></sst>',
      ],
    });

    expect(records.productions).toMatchObject([{ title: 'Salt & Pine 🎬' }]);
  });

  test('with a formula error is reported instead of read as empty', async () => {
    const { rowErrors } = await planSheet(
      [
        [...HEADER, 'Rate'],
        [...ROW, 187],
      ],
      {
        [SHEET_PATH]: ['><v>200</v>', ' t="e"><f>A9</f><v>#REF!</v>'],
      },
    );

    expect(rowErrors).toEqual([{ rowNumber: 2, code: 'invalid_amount', value: '#REF!' }]);
  });

  test('past column 100 is refused by its address', async () => {
    const plan = planSheet([HEADER, ROW], { [SHEET_PATH]: ['r="C2"', 'r="XFD2"'] });

    await expect(plan).rejects.toMatchObject({
      code: 'cell_too_far',
      details: { address: 'XFD2' },
    });
  });

  test('with only a format counts toward no limit', async () => {
    const emptyRows = Array.from(
      { length: 30_000 },
      (_row, index) => `<row r="${index + 3}"><c r="XFD${index + 3}" s="1"/></row>`,
    );

    const plan = await planSheet([HEADER, ROW], {
      [SHEET_PATH]: ['</sheetData>', `${emptyRows.join('')}$&`],
    });

    expect(plan.dayCount).toBe(1);
  });
});

describe('a merged cell', () => {
  test('gives its title to each of its rows', async () => {
    const plan = await planMergedSheet([HEADER, ROW, ['5/5/26', null, 150]], 'B2:B3');

    expect(plan).toMatchObject({ dayCount: 2, grossCents: 35000, rowErrors: [] });
  });

  test('divides its gross among its rows', async () => {
    const plan = await planMergedSheet([HEADER, ROW, ['5/5/26', 'Pine Ridge']], 'C2:C3');

    expect(plan).toMatchObject({ dayCount: 2, grossCents: 20000 });
  });
});

describe('a workbook of several tabs', () => {
  test('skips a chart tab', async () => {
    const plan = await planSheet([HEADER, ROW], {
      'xl/workbook.xml': ['<sheets>', '$&<sheet name="Chart" sheetId="9" r:id="chart"/>'],
      'xl/_rels/workbook.xml.rels': [
        '<Relationships>',
        '$&<Relationship Id="chart" Target="chartsheets/sheet1.xml"/>',
      ],
    });

    expect(plan.dayCount).toBe(1);
  });

  test('imports each year by its own columns, and no summary, payments or expenses', async () => {
    const workbook = buildWorkbook({
      Payments: [HEADER, ['5/18/26', 'Pine Ridge', 170]],
      Summary: [['Year'], [2026]],
      2025: [
        ['Pay', 'Project', 'Date'],
        [120, 'Late Bus', 'Dec 3'],
      ],
      2026: [HEADER, ROW, ['TBD', 'Pine Ridge', 200]],
      Expenses: [
        ['Date', 'Name', 'Amount'],
        ['5/4/26', 'Headshots', 300],
      ],
    });

    expect(await planFile(workbook)).toMatchObject({
      grossCents: 32000,
      startDate: '2025-12-03',
      rowErrors: [{ sheetName: '2026', rowNumber: 3 }],
    });
  });

  test('counts a row that two tabs have once', async () => {
    const plan = await planFile(buildWorkbook({ 2026: [HEADER, ROW], All: [HEADER, ROW] }));

    expect(plan).toMatchObject({ dayCount: 1, duplicates: [{ sheetName: 'All', rowNumber: 2 }] });
  });

  test('leaves the days of a tab named Unpaid owed', async () => {
    expect((await planFile(buildWorkbook({ Unpaid: [HEADER, ROW] }))).owedCents).toBe(20000);
  });
});
