import { buildPayment } from '../../tests/support/factories';
import { expect, getRelativeDate, pressButton, selectRadio } from '../support';

const PER_DIEM = { id: 'per-diem', label: 'Per diem', amountCents: 7500 };

/** Builds the entry of the screen at `getPath(day)`, for a net 30 day with per diem. */
function buildScreen({ name, getPath, dayFields, prepare, text }) {
  return {
    name,
    accounts: ['new'],
    async open({ page, account }) {
      const day = await account.seedShoot({
        date: getRelativeDate(-10),
        production: { payrollCompany: 'Lantern Shorts', invoiceNetDays: 30 },
        paycheck: { reimbursements: [PER_DIEM] },
        ...dayFields,
      });
      await page.goto(await getPath(day, account));
      await prepare?.(page);
      const element = page.getByText(text).filter({ visible: true }).last();
      await element.scrollIntoViewIfNeeded();
      await expect(element).toBeInViewport();
    },
  };
}

const getCheckPath = ({ shoot }) => `/paycheck/${shoot.id}`;
const getPayPath = ({ shoot }) => `/shoot/${shoot.id}/pay`;
const PAID_DAY = { payment: { receivedCents: 182500, taxForm: '1099' } };

async function seedHoldingFee({ production }, account) {
  const [profile] = await account.fetchRecords('profiles');
  const percentages = { agentCommissionPct: 10, managerCommissionPct: 15 };
  const payment = buildPayment({
    kind: 'holding_fee',
    productionId: production.id,
    receivedDate: getRelativeDate(-1),
    payStubGrossCents: 85520,
    receivedCents: 64140,
  });
  await account.pushRecords({
    profiles: [{ ...profile, ...percentages, updatedAt: new Date().toISOString() }],
    payments: [payment],
  });
  return `/payment/${payment.id}`;
}

export const incomeScreens = [
  { name: 'invoice', getPath: getCheckPath, text: 'Email invoice' },
  {
    name: 'invoice-sender-sheet',
    getPath: getCheckPath,
    prepare: (page) => pressButton(page, /^Add your details/),
    text: 'Address and how to pay you',
  },
  {
    name: 'invoice-terms-sheet',
    getPath: ({ production }) => `/production/${production.id}`,
    prepare: (page) => pressButton(page, 'Edit'),
    text: 'Days to pay',
  },
  { name: 'invoice-check-form', getPath: () => '/payment/new', text: 'I received $1,825.00' },
  { name: 'invoice-paid', dayFields: PAID_DAY, getPath: getCheckPath, text: 'Of that, per diem' },
  {
    name: 'reimbursement-form',
    getPath: () => '/payment/new',
    prepare: (page) => selectRadio(page, 'Per diem or reimbursement'),
    text: 'Amount received',
  },
  { name: 'reimbursement-pay', getPath: getPayPath, text: 'Not in your gross' },
  {
    name: 'reimbursement-sheet',
    getPath: getPayPath,
    prepare: (page) => pressButton(page, /^Per diem/),
    text: 'Name',
  },
  {
    name: 'reimbursement-earnings',
    dayFields: PAID_DAY,
    getPath: () => '/earnings',
    text: 'With your wages',
  },
  {
    name: 'reimbursement-review',
    dayFields: { paycheck: { customLines: [PER_DIEM] } },
    getPath: getCheckPath,
    text: 'Not wages?',
  },
  {
    name: 'reimbursement-missing',
    dayFields: { payment: { receivedCents: 175000, reimbursedCents: 0, taxForm: '1099' } },
    getPath: getCheckPath,
    text: 'Per diem still to come?',
  },
  {
    name: 'reimbursement-worked',
    getPath: () => '/earnings',
    prepare: (page) => selectRadio(page, 'When worked'),
    text: 'Not paid yet',
  },
  { name: 'income-commissions', getPath: seedHoldingFee, text: 'Add both, $213.80' },
].map(buildScreen);
