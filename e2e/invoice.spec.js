import { readFile } from 'node:fs/promises';

import {
  expect,
  fillField,
  getRelativeDate,
  getVisibleText,
  pressButton,
  readDeviceState,
  selectRadio,
  test,
} from './support';
import { downloadArchive } from './support/archive';
import { printPages } from './support/pdf';
import { addDays, getWeekStart, getYear } from '../src/domain/dates';
import { buildPaymentFor, buildWorkedDay, PRODUCTION } from '../tests/domain/payments/support';
import { buildPayment, buildProduction, buildRecords } from '../tests/support/factories';

const MONDAY = getWeekStart(getRelativeDate(-14));
const PER_DIEM = { id: 'per-diem', label: 'Per diem', amountCents: 7500 };

/** Returns consecutive $1,750.00 days from MONDAY, each with $75.00 of per diem. */
function buildDays(dayCount, firstDate = MONDAY) {
  return Array.from({ length: dayCount }, (_day, index) =>
    buildWorkedDay(addDays(firstDate, index), { paycheck: { reimbursements: [PER_DIEM] } }),
  );
}

/** Presses `buttonName`, and resolves with the shared file's `name` and the text of its `pages`. */
async function sharePdf(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  const name = download.suggestedFilename();
  const markup = await readFile(await download.path(), 'utf8');
  return { name, pages: await printPages(page.context(), markup, test.info().outputPath(name)) };
}

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

/** Asserts that each page has as many day headings as per diem lines, which end a day. */
function expectWholeDays(pages, dayCount) {
  const startCounts = pages.map((text) => countMatches(text, /Role: /g));
  expect(pages.map((text) => countMatches(text, /Per diem not wages/g))).toEqual(startCounts);
  expect(countMatches(pages.join(' '), /Role: /g)).toBe(dayCount);
}

test('a net 30 job with per diem is invoiced and then paid in full', async ({ page, account }) => {
  const { shoot, production } = await account.seedShoot({
    date: MONDAY,
    production: { title: 'Oak & <Ash>' },
    paycheck: {},
  });
  await page.goto(`/production/${production.id}`);
  await pressButton(page, /Add the payroll company/);
  await selectRadio(page, 'Invoice');
  await fillField(page, 'Bill to', 'Lantern Shorts LLC');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, /Invoice, net 30/)).toBeVisible();

  await page.goto(`/shoot/${shoot.id}/pay`);
  await pressButton(page, 'Add item');
  await pressButton(page, /^Per diem or reimbursement/);
  await fillField(page, 'Amount', '75');
  await pressButton(page, 'Done');
  await pressButton(page, /^Save/);
  await expect
    .poll(() => account.fetchRecords('paychecks'))
    .toMatchObject([{ reimbursements: [{ label: 'Per diem', amountCents: 7500 }] }]);

  await page.goto(`/paycheck/${shoot.id}`);
  await pressButton(page, /^Add your details/);
  await fillField(page, 'Your name', 'Zoë Park');
  await fillField(page, 'Address and how to pay you', '12 Alder Street\nChecks to Zoë Park');
  await pressButton(page, 'Save');
  const { name, pages } = await sharePdf(page, 'Share invoice');
  const [, number] = /^invoice-(.+)\.pdf$/.exec(name);

  expect(pages).toHaveLength(1);
  for (const text of [
    `Invoice ${number}`,
    '12 Alder Street',
    'Lantern Shorts LLC',
    'Oak & <Ash>',
    'Terms: Net 30',
    'Fees $1,750.00 Reimbursements $75.00 Amount due $1,825.00',
  ]) {
    expect(pages[0]).toContain(text);
  }

  await pressButton(page, 'Email invoice');
  await pressButton(page, 'Not now');
  expect(decodeURIComponent(JSON.stringify((await readDeviceState(page)).openedLinks))).toContain(
    `Invoice ${number}`,
  );

  await pressButton(page, 'Record this check');
  await pressButton(page, 'I received $1,825.00');
  await expect(getVisibleText(page, 'Paid in full')).toBeVisible();
  await pressButton(page, 'Save check');
  await expect
    .poll(() => account.fetchRecords('payments'))
    .toMatchObject([{ receivedCents: 182500, taxForm: '1099' }]);
});

test('a long invoice breaks its pages between days and ends with the amount due', async ({
  page,
  account,
}) => {
  const days = buildDays(7);
  await account.pushRecords({
    ...buildRecords(days),
    productions: [{ ...PRODUCTION, invoiceNetDays: 0 }],
  });
  await page.goto(`/paycheck/${days[0].shoot.id}`);

  const { pages } = await sharePdf(page, 'Share invoice');

  expect(pages).toHaveLength(2);
  expect(pages[0]).toMatch(/Past due since .+ \$12,775\.00/);
  expect(pages[0].replaceAll(' ', '')).toContain(account.email.slice(0, 12));
  expectWholeDays(pages, 7);
  expect(pages[1]).toMatch(/Fees \$12,250\.00 Reimbursements \$525\.00 Amount due \$12,775\.00$/);
});

test('a long statement breaks its pages between days', async ({ page, account }) => {
  const days = buildDays(14, addDays(MONDAY, -14));
  const payment = buildPaymentFor(days, {
    receivedDate: getRelativeDate(0),
    payStubGrossCents: 2400000,
  });
  await account.pushRecords({ ...buildRecords(days), payments: [payment] });
  await page.goto(`/payment/${payment.id}`);

  const { pages } = await sharePdf(page, 'Share as PDF');

  expect(pages.length).toBeGreaterThan(2);
  expect(pages[0]).toContain(
    'Total gross $24,500.00 Paid on this check $24,000.00 Still owed $500.00',
  );
  expectWholeDays(pages, 14);
});

test('a long year summary repeats its column headings and lists per diem apart', async ({
  page,
  account,
  context,
}) => {
  const receivedDate = getRelativeDate(0);
  const productions = Array.from({ length: 60 }, (_item, index) =>
    buildProduction({ title: `Series ${index + 1}` }),
  );
  const fields = { receivedDate, payerName: 'Marquee Payroll' };
  const payments = [
    ...productions.map(({ id }) =>
      buildPayment({
        ...fields,
        kind: 'residual',
        productionId: id,
        payStubGrossCents: 10000,
        receivedCents: 8000,
      }),
    ),
    buildPayment({ ...fields, kind: 'reimbursement', receivedCents: 7500 }),
  ];
  await account.pushRecords({ productions, payments });
  await page.goto('/earnings');
  await pressButton(page, 'Send to my accountant');

  const name = `summary-${getYear(receivedDate)}.pdf`;
  const markup = String((await downloadArchive(page))[name]);
  const pages = await printPages(context, markup, test.info().outputPath(name));

  expect(pages[0]).toMatch(/not included in income .+ Marquee Payroll \$75\.00 Total \$75\.00/);
  const tablePages = pages.filter((text) => text.includes('Series '));
  expect(tablePages.length).toBeGreaterThan(1);
  expect(
    tablePages.filter((text) => !text.includes('Production Gross Deductions Received')),
  ).toEqual([]);
  expect(countMatches(pages.join(' '), /Series \d+ \$100\.00 \$20\.00 \$80\.00/g)).toBe(60);
  expect(tablePages.at(-1)).toContain('Total $6,000.00 $1,200.00 $4,800.00');
});
