// dates.deviceTimeZone.test.js runs this in a child process: a Jest worker cannot change its zone.
import { formatLongDate } from '../../src/domain/dateFormat';
import { addDays } from '../../src/domain/dates';
import { calculatePay } from '../../src/domain/pay/calculatePay';
import { DEFAULT_DELAY_DAYS } from '../../src/domain/payments/payrollDelay';
import { buildWrappedShoot } from '../support/factories';

const shoot = buildWrappedShoot({ date: '2027-03-01' });
const { grossCents } = calculatePay(shoot);
const expectedDate = addDays(shoot.date, DEFAULT_DELAY_DAYS);
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

process.stdout.write(
  JSON.stringify({ timeZone, date: formatLongDate(shoot.date), grossCents, expectedDate }),
);
