import { getCheckDate, sumPayLines } from './buildPayments';
import { createDemoId } from './createDemoId';
import { PROFILE_FIELDS } from './profile';
import { SHOOT_IDS } from './schedule';
import { multiplyCents, PERCENT } from '../../src/domain/arithmetic';
import { addDays } from '../../src/domain/dates';
import { deriveCommissionId } from '../../src/domain/earnings/commissions';

const COMMISSIONED_LINE_KINDS = ['base', 'overtime'];

// [the days before today on which it was spent, the expense's fields]
const EXPENSES = {
  parkingExpense: [
    [4],
    {
      category: 'parking_and_tolls',
      amountCents: 1800,
      note: 'Parking',
      shootId: SHOOT_IDS.forcedCall,
    },
  ],
  mileageExpense: [
    [5, 24, 61, 118, 230, 395],
    { category: 'mileage', miles: 46.5, note: 'Audition in Santa Monica' },
  ],
  headshotExpense: [
    [38],
    { category: 'headshots_and_reels', amountCents: 45000, note: 'New headshots' },
  ],
  classExpense: [
    [6, 36, 67, 97, 128, 250, 281, 420, 451],
    { category: 'classes', amountCents: 26000, note: 'Scene study' },
  ],
  duesExpense: [[68, 251, 433, 616], { category: 'union_dues', amountCents: 11830 }],
  castingSiteExpense: [
    [150, 515],
    { category: 'casting_sites', amountCents: 6800, note: 'Yearly membership' },
  ],
};

/** The id of each expense's latest occurrence. */
export const EXPENSE_IDS = Object.fromEntries(
  Object.keys(EXPENSES).map((key) => [key, createDemoId('expense', key, 0)]),
);

function buildCommission(job) {
  const { agentCommissionPct } = PROFILE_FIELDS;
  const wagesCents = sumPayLines(job.days, COMMISSIONED_LINE_KINDS);
  const paymentId = createDemoId('payment', job.key);
  return {
    id: deriveCommissionId(paymentId, 'agent'),
    date: getCheckDate(job),
    category: 'commissions',
    amountCents: multiplyCents(wagesCents, [agentCommissionPct], PERCENT),
    note: `Agent, ${agentCommissionPct}%`,
    paymentId,
    hasOwnDate: false,
  };
}

export function buildExpenses(jobs, today) {
  const commissionedJobs = jobs.filter(
    ({ checkState, days }) => checkState === 'paid' && days[0].shoot.roleType === 'principal',
  );
  const otherExpenses = Object.entries(EXPENSES).flatMap(([key, [dayOffsets, fields]]) =>
    dayOffsets.map((daysAgo, index) => ({
      id: createDemoId('expense', key, index),
      date: addDays(today, -daysAgo),
      ...fields,
    })),
  );
  return [...commissionedJobs.map(buildCommission), ...otherExpenses];
}
