import { buildUnverifiedAccount } from './accounts';
import {
  buildAttachment,
  buildBudgetCategory,
  buildContact,
  buildExpense,
  buildGoal,
  buildPayment,
  buildRecords,
  buildDay,
} from './factories';

const wrappedRow = buildDay({
  shoot: { wrapTime: '19:00', lat: 34.1, lng: -118.3, inZone: true, milesOutside: 0 },
  paycheck: {},
});
const todayRow = buildDay({
  shoot: { date: '2027-01-19' },
  production: { title: 'Night Desk' },
});
const shootId = wrappedRow.shoot.id;
const contact = buildContact({ phone: '310-555-0142', productionIds: [todayRow.production.id] });
const expense = buildExpense({ shootId });
const productionId = wrappedRow.production.id;
const residual = buildPayment({ kind: 'residual' });
const photo = buildAttachment({ shootId, name: 'Voucher', mimeType: 'image/png' });

export const RECORDS = {
  ...buildRecords([wrappedRow, todayRow]),
  contacts: [contact],
  attachments: [photo],
  expenses: [expense],
  payments: [residual],
  goals: [buildGoal()],
  budgetCategories: [buildBudgetCategory()],
};

/** For each route: its file without the groups, a path to it and a heading that it shows. */
export const ROUTE_CASES = [
  { file: 'sign-in', heading: 'Sign in to Callwrap', account: null },
  { file: 'sign-up', heading: 'Create your account', account: null },
  { file: 'forgot-password', heading: 'Reset your password', account: null },
  { file: 'verify', heading: 'Check your email', account: buildUnverifiedAccount() },
  { file: 'index', path: '/', heading: 'Good afternoon' },
  { file: 'shoots', heading: 'Shoots' },
  { file: 'shoot/new', heading: 'New shoot' },
  {
    file: 'shoot/days',
    path: `/shoot/days?productionId=${wrappedRow.production.id}&startDate=2027-01-11&endDate=2027-01-15`,
    heading: 'Check your times',
  },
  { file: 'shoot/[id]/index', path: `/shoot/${todayRow.shoot.id}`, heading: 'Night Desk' },
  { file: 'shoot/[id]/edit', path: `/shoot/${shootId}/edit`, heading: 'Edit shoot' },
  { file: 'shoot/[id]/pay', path: `/shoot/${shootId}/pay`, heading: 'Pay' },
  { file: 'shoot/[id]/zone', path: `/shoot/${shootId}/zone`, heading: 'Studio zone' },
  { file: 'payments', heading: 'Payments' },
  { file: 'paycheck/[id]', path: `/paycheck/${shootId}`, heading: 'Check' },
  { file: 'payment/new', heading: 'Record a check' },
  { file: 'payment/[id]/index', path: `/payment/${residual.id}`, heading: 'Residual' },
  { file: 'payment/[id]/edit', path: `/payment/${residual.id}/edit`, heading: 'Edit check' },
  { file: 'production/[id]/index', path: `/production/${productionId}`, heading: 'Harbor Lights' },
  { file: 'production/[id]/[list]', path: `/production/${productionId}/weeks`, heading: 'Weeks' },
  { file: 'review', heading: 'Needs a look' },
  { file: 'forecast', heading: 'Forecast & goals' },
  { file: 'budget', heading: 'Budget' },
  { file: 'earnings/index', path: '/earnings', heading: 'Earnings' },
  { file: 'earnings/checks', heading: 'Checks' },
  { file: 'earnings/weeks', heading: 'Week by week' },
  { file: 'expenses', heading: 'Expenses' },
  { file: 'expense/new', heading: 'New expense' },
  { file: 'expense/[id]/edit', path: `/expense/${expense.id}/edit`, heading: 'Edit expense' },
  { file: 'mileage', heading: 'Mileage log' },
  { file: 'contacts', heading: 'Contacts' },
  { file: 'contact/new', heading: 'New contact' },
  { file: 'contact/[id]/index', path: `/contact/${contact.id}`, heading: contact.name },
  { file: 'contact/[id]/edit', path: `/contact/${contact.id}/edit`, heading: 'Edit contact' },
  { file: 'files', heading: 'Files' },
  { file: 'file/[id]/index', path: `/file/${photo.id}`, heading: photo.name },
  { file: 'file/[id]/photo', path: `/file/${photo.id}/photo`, heading: photo.name },
  { file: 'file/[id]/pdf', path: `/file/${photo.id}/pdf`, heading: photo.name },
  { file: 'profile', heading: 'Profile' },
  { file: 'import', heading: 'Import' },
  { file: 'backup', heading: 'Backup' },
  { file: 'plans', heading: 'Keep going with Pro' },
  { file: 'referrals', heading: 'Invite friends' },
  { file: '+not-found', path: '/unknown', heading: 'Nothing here' },
].map((routeCase) => ({ path: `/${routeCase.file}`, ...routeCase }));
