import { PRODUCTIONS } from '../../dev/demo/productions';
import { createTestId } from '../../tests/support/factories';
import {
  expect,
  fillField,
  getHeading,
  getRelativeDate,
  pressButton,
  selectRadio,
} from '../support';

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeInViewport();
}

/** Builds the entry of the demo screen at `getPath(ids)`, after pressing any `buttonNames`. */
function buildDemoScreen({ name, getPath, buttonNames = [], text }) {
  return {
    name,
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(getPath(ids));
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
      await expectText(page, text);
    },
  };
}

/** Builds the entry of the sheet that `buttonName` opens on an overdue check. */
function buildPaycheckSheet({ name, buttonName, title, device }) {
  return {
    name,
    accounts: ['demo'],
    device,
    async open({ page, ids }) {
      await page.goto(`/paycheck/${ids.longOverdue}`);
      await pressButton(page, buttonName);
      await expect(getHeading(page, title)).toBeInViewport();
    },
  };
}

async function openDuplicateCheck({ page, account }) {
  const { payment } = await account.seedShoot({
    date: getRelativeDate(-20),
    payment: { receivedDate: getRelativeDate(-5), payStubGrossCents: 175000 },
  });
  const copy = {
    ...payment,
    id: createTestId(),
    receivedDate: getRelativeDate(-1),
    payStubGrossCents: null,
    payerName: 'Marquee',
  };
  await account.pushRecords({ payments: [copy] });
  await page.goto(`/payment/${copy.id}`);
  await expectText(page, 'Same check twice?');
}

const PRODUCTION_PATH = `/production/${PRODUCTIONS.nightDesk.id}`;

const DEMO_SCREENS = [
  {
    name: 'check-expected',
    getPath: (ids) => `/paycheck/${ids.expectedStunt}`,
    text: 'Record this check',
  },
  {
    name: 'check-estimated',
    getPath: (ids) => `/paycheck/${ids.needsTimes}`,
    text: 'Record this check',
  },
  {
    name: 'check-overdue',
    getPath: (ids) => `/paycheck/${ids.overdueWeek}`,
    text: 'Record this check',
  },
  {
    name: 'check-not-owed',
    getPath: (ids) => `/paycheck/${ids.nextBooking}`,
    text: 'Nothing is owed',
  },
  { name: 'check-paid', getPath: (ids) => `/paycheck/${ids.paidStunt}`, text: 'You received' },
  {
    name: 'check-short',
    getPath: (ids) => `/payment/${ids.shortCheck}`,
    text: 'This check looks short by',
  },
  {
    name: 'check-remainder',
    getPath: (ids) => `/payment/${ids.remainderCheck}`,
    text: 'You received',
  },
  { name: 'check-residual', getPath: (ids) => `/payment/${ids.residual}`, text: 'You received' },
  {
    name: 'check-form-picker',
    getPath: () => '/payment/new',
    buttonNames: [/Change$/],
    text: 'Which check is it?',
  },
  {
    name: 'check-form-details',
    getPath: (ids) => `/payment/${ids.shortCheck}/edit`,
    buttonNames: [/Stub photo and more/],
    text: 'Payer',
  },
  { name: 'production-page', getPath: () => PRODUCTION_PATH, text: 'Book more days' },
  { name: 'production-weeks', getPath: () => `${PRODUCTION_PATH}/weeks`, text: 'Overdue' },
  {
    name: 'production-edit',
    getPath: () => PRODUCTION_PATH,
    buttonNames: ['Edit'],
    text: 'Edit production',
  },
  {
    name: 'production-merge',
    getPath: () => PRODUCTION_PATH,
    buttonNames: ['Edit', 'Merge with another production'],
    text: 'Merge productions',
  },
];

const PAYCHECK_SHEETS = [
  { name: 'due-date-sheet', buttonName: 'Edit', title: 'When it’s due' },
  { name: 'pay-breakdown-sheet', buttonName: /hours/, title: 'Pay breakdown' },
  { name: 'follow-up-sheet', buttonName: /^Called payroll/, title: 'Edit follow-up' },
  { name: 'follow-up-offer', buttonName: 'Email payroll', title: 'Log this email?' },
  {
    name: 'no-dialer-sheet',
    buttonName: 'Call union',
    title: 'Call the union',
    device: { hasDialer: false },
  },
  {
    name: 'no-mail-app-sheet',
    buttonName: 'Email payroll',
    title: 'Your email to payroll',
    device: { hasMailApp: false },
  },
];

export const paymentsScreens = [
  {
    name: 'payments',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/payments');
      await expectText(page, /You’re owed|No checks yet/);
    },
  },
  {
    name: 'payments-no-matches',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/payments');
      await pressButton(page, 'Search payments');
      await page.getByRole('searchbox').fill('Unknown title');
      await expectText(page, 'No matches');
    },
  },
  {
    name: 'payments-alerts-denied',
    accounts: ['demo'],
    device: { permissions: { notifications: 'denied' } },
    async open({ page }) {
      await page.goto('/payments');
      await expectText(page, 'Overdue alerts are off');
    },
  },
  {
    name: 'export-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/payments');
      await pressButton(page, 'Export earnings');
      await page
        .getByRole('radio', { name: /^\d{4}$/ })
        .last()
        .click();
      await expect(page.getByRole('radio', { name: 'Date paid' })).toBeVisible();
    },
  },
  {
    name: 'check-form-short',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/payment/new?shootId=${ids.overdueWeek}`);
      await fillField(page, 'Gross on the stub', '2,000.00');
      await expectText(page, /\d short$/);
    },
  },
  {
    name: 'check-form-residual',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/payment/new');
      await selectRadio(page, 'Residual');
      await fillField(page, 'Production (optional)', 'h');
      await pressButton(page, 'Save check');
      await expectText(page, 'Enter either amount.');
    },
  },
  {
    name: 'postmark-sheet',
    accounts: ['new'],
    async open({ page, account }) {
      const fields = { date: getRelativeDate(-30), contractType: 'sag_aftra', payment: {} };
      const { payment } = await account.seedShoot(fields);
      await page.goto(`/payment/${payment.id}`);
      await pressButton(page, /^Postmark/);
      await expectText(page, 'When it was mailed');
    },
  },
  { name: 'check-duplicate', accounts: ['new'], open: openDuplicateCheck },
  {
    name: 'compare-checks-sheet',
    accounts: ['new'],
    async open({ page, account }) {
      await openDuplicateCheck({ page, account });
      await pressButton(page, 'Compare');
      await expectText(page, 'Compare the checks');
    },
  },
  {
    name: 'check-partial',
    accounts: ['new'],
    async open({ page, account }) {
      const { payment } = await account.seedShoot({ payment: { receivedCents: 30000 } });
      await page.goto(`/payment/${payment.id}`);
      await expectText(page, 'Was it only a part?');
    },
  },
  {
    name: 'check-form-above-pay',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ date: getRelativeDate(-10) });
      await page.goto('/payment/new');
      await fillField(page, 'Amount received', '1,900');
      await expectText(page, 'More than your pay?');
    },
  },
  ...DEMO_SCREENS.map(buildDemoScreen),
  ...PAYCHECK_SHEETS.map(buildPaycheckSheet),
];
