import { createDemoId } from './createDemoId';
import { SHOOT_IDS } from './schedule';
import { addDays, getTimestamp } from '../../src/domain/dates';

const FOLLOW_UP_TIME = '10:15';

const FOLLOW_UPS = [
  {
    shootId: SHOOT_IDS.longOverdue,
    daysAgo: 9,
    method: 'call',
    note: 'Victor is waiting on the time card from production.',
  },
  {
    shootId: SHOOT_IDS.longOverdue,
    daysAgo: 3,
    method: 'email',
    note: 'Asked for a pay date in writing.',
  },
  {
    shootId: SHOOT_IDS.overdueWeek,
    daysAgo: 2,
    method: 'email',
    note: 'Sent all five vouchers to Helen.',
  },
  { shootId: SHOOT_IDS.underpaid, daysAgo: 4, method: 'call', note: 'Left a message.' },
  {
    shootId: SHOOT_IDS.underpaid,
    daysAgo: 1,
    method: 'email',
    note: 'Sent the breakdown and my voucher.',
  },
];

export function buildFollowUps({ today, timeZone }) {
  return FOLLOW_UPS.map(({ daysAgo, ...fields }, index) => ({
    id: createDemoId('followUp', index),
    at: new Date(getTimestamp(addDays(today, -daysAgo), FOLLOW_UP_TIME, timeZone)).toISOString(),
    recipient: 'payroll',
    ...fields,
  }));
}
