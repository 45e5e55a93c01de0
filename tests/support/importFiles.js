import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { addDays } from '../../src/domain/dates';

/** Four days worth $742.50, of which three are paid by two checks. Row 8 has no date. */
export const JOBS_CSV = `Background jobs,,,,,,,,,
,,,,,,,,,
Date,Show,Agency,Rate,In,Out,Total,Net,Paid on,Notes
5/4/26,Pine Ridge,Faces,200/10,6:00 AM,5:30 PM,$230.00,$195.50,5/18/26,
5/5/26,pine ridge ,Faces,$200/10,6am,4pm,$212.50,$180.00,5/18/26,smoke bump
"Jun 1, 2026",Señora Díaz,,flat,,,125,125,yes,
6/20/26,Late Bus,Faces,175/12,7:00 PM,3:15 AM,,,,
TBD,Glass Harbor,,231,,,,,,
,Total,,,,,$567.50,,,
`;

export const MEMBER_ID = '12345678';

/** Three checks worth $1,360.50. Two payroll houses use the same check number. */
export const RESIDUALS_CSV = `SAG-AFTRA ID,Payee Name,Payee Type,Company,Payroll House,Production/Episode Title,Check Status,Check Status Date,Check #,Check Date,Gross Amount,Net Amount,Received Date,Donated,Prod Title Gross Amt
${MEMBER_ID},ROBIN VALE,INDIVIDUAL,Oak Films,"Lot Pay, LLC (0007)","Pine Ridge / Storm, The",Mailed,8/20/26,700,8/3/26,$50.00,$38.00,8/6/26,No,$45.00
${MEMBER_ID},ROBIN VALE,INDIVIDUAL,Elm Pictures,Reel Payroll,Late Bus,Mailed,8/20/26,700,8/3/26,"$1,300.00",$975.00,8/6/26,No,"$1,300.00"
${MEMBER_ID},ROBIN VALE,INDIVIDUAL,Oak Films,"Lot Pay, LLC (0007)",Pine Ridge / Pilot,Mailed,8/20/26,700,8/3/26,$50.00,$38.00,8/6/26,No,$5.00
${MEMBER_ID},ROBIN VALE,INDIVIDUAL,Elm Pictures,Reel Payroll,Late Bus,Mailed,9/21/26,815,9/1/26,$10.50,$8.00,9/4/26,No,$10.50
`;

const DAYS_PER_CHECK = 4;
const DAYS_PER_PRODUCTION = 12;

/** Returns the header and `rowCount` rows of a job list of $215.05 days, four to a check. */
export function buildJobRows(rowCount) {
  const getDate = (index) => addDays('2026-11-30', index - rowCount);
  const rows = Array.from({ length: rowCount }, (_row, index) => [
    getDate(index),
    `Production ${Math.floor(index / DAYS_PER_PRODUCTION) + 1}`,
    '187/10',
    '7:00 AM',
    '6:30 PM',
    '$215.05',
    getDate(index - (index % DAYS_PER_CHECK) + 14),
  ]);
  return [['Date', 'Show', 'Rate', 'Call', 'Wrap', 'Total', 'Paid on'], ...rows];
}

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCellXml(value, address) {
  if (value === null) {
    return '';
  }
  if (typeof value === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  }
  const styleIndex = typeof value === 'number' ? 0 : 1;
  return `<c r="${address}" s="${styleIndex}"><v>${value.dateSerial ?? value}</v></c>`;
}

function buildSheetXml(rows) {
  const rowsXml = rows.map((cells, rowIndex) => {
    const getAddress = (index) => String.fromCharCode('A'.charCodeAt(0) + index) + (rowIndex + 1);
    return `<row r="${rowIndex + 1}">${cells.map((cell, index) => buildCellXml(cell, getAddress(index))).join('')}</row>`;
  });
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** Returns the bytes of an XLSX file. A cell is null, text, a number, or `{ dateSerial }` in a date format. */
export function buildWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheets.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    [
      'xl/styles.xml',
      `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ],
    ...names.map((name, index) => [
      `xl/worksheets/sheet${index}.xml`,
      buildSheetXml(rowsBySheetName[name]),
    ]),
  ];
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])));
}

/** Returns `workbook` after one `[pattern, replacement]` in the XML of each part, named by its path. */
export function editWorkbook(workbook, replacementsByPath) {
  const files = unzipSync(workbook);
  for (const [path, replacement] of Object.entries(replacementsByPath)) {
    files[path] = strToU8(strFromU8(files[path] ?? new Uint8Array()).replace(...replacement));
  }
  return zipSync(files);
}
