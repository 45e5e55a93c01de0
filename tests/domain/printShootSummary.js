// dates.deviceTimeZone.test.js runs this in a child process: a Jest worker cannot change its zone.
import { formatLongDate } from '../../src/domain/dateFormat';
import { calculatePaycheck } from '../../src/domain/payments/paycheck';
import { buildWrappedShoot } from '../support/factories';

const shoot = buildWrappedShoot({ date: '2027-03-01' });
const { grossCents, expectedDate } = calculatePaycheck(shoot, { taxRatePct: 25 });
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

process.stdout.write(
  JSON.stringify({ timeZone, date: formatLongDate(shoot.date), grossCents, expectedDate }),
);
