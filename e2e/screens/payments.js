import { expect, getHeading, pressButton } from '../support';

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Builds the entry of a demo paycheck's screen. `shootName` is a key of `ids`. */
function buildPaycheckScreen({ name, shootName, text }) {
  return {
    name,
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/paycheck/${ids[shootName]}`);
      await expectText(page, text);
    },
  };
}

/** Builds the entry of the sheet that `buttonName` opens on an overdue paycheck. */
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

const PAYCHECK_SCREENS = [
  { name: 'paycheck-expected', shootName: 'expectedStunt', text: 'Mark as paid' },
  { name: 'paycheck-overdue', shootName: 'longOverdue', text: 'Mark as paid' },
  { name: 'paycheck-paid', shootName: 'paidPrincipal', text: 'Gross on the stub' },
  { name: 'paycheck-short', shootName: 'underpaid', text: 'This check looks short by' },
];

const PAYCHECK_SHEETS = [
  { name: 'payment-sheet', buttonName: 'Mark as paid', title: 'Payment received' },
  { name: 'due-date-sheet', buttonName: 'Edit', title: 'When it’s due' },
  { name: 'pay-breakdown-sheet', buttonName: /^Pay breakdown/, title: 'Pay breakdown' },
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
  ...PAYCHECK_SCREENS.map(buildPaycheckScreen),
  ...PAYCHECK_SHEETS.map(buildPaycheckSheet),
];
