// Each name is a result of `getHeaderKey`. A field prefers its earlier names.

const splitNames = (text) => text.split(/,\s+/);

export const JOB_COLUMN_NAMES = {
  date: splitNames(`date worked, work date, dates worked, shoot date, job date, date of work,
    day worked, date, dates, shoot day, work day, start date, booking date, worked, day, when,
    first day, start, from`),
  endDate: splitNames(
    'end date, last day, through, thru, until, date to, finish date, wrap date, end, to',
  ),
  dayCount:
    splitNames(`days, days worked, number of days, no of days, of days, total days, work days,
    shoot days, days on set, day count, num days`),
  weekCount: splitNames(`weeks, wks, weeks worked, number of weeks, no of weeks, of weeks,
    total weeks, week count, num weeks, duration, length`),
  production: splitNames(`production, production title, production name, show, show name,
    show title, project, project name, project title, title, job, job name, gig, film, movie,
    series, booking, job title, name, client`),
  gross: splitNames(`gross, gross pay, gross amount, gross wages, gross earnings, gross total,
    total gross, total pay, total earned, total earnings, total amount, total, earnings, earned,
    amount earned, amount, pay, wages, income, fee`),
  rate: splitNames(`rate, day rate, daily rate, base rate, pay rate, quote, hourly rate, base pay,
    rate hr, rate per hour, per hour, hourly, weekly rate, weekly pay, per week, pay`),
  hours: splitNames(`hours, hours worked, hrs, hrs worked, total hours, total hrs, paid hours,
    number of hours, no of hours, of hours, hours on set, billable hours, time worked, duration,
    regular hours, reg hours, reg hrs, straight time`),
  reimbursed: splitNames('per diem, per diems, reimbursements, reimbursement, reimbursed'),
  datePaid: splitNames(`date paid, paid on, paid date, pay date, payment date, date received,
    received date, received on, check date, deposit date, date deposited, check received,
    payment received, payday, paid, received`),
  received: splitNames(`amount received, received amount, net, net pay, net amount, net received,
    take home, take home pay, check amount, amount paid, paid amount, after tax, after taxes,
    paid so far, paid to date, total paid, total received, part payment, partial payment,
    check total, deposit, deposited, payment received, received, payment, paid, payment 1,
    first payment, 1st payment, installment 1, advance`),
  balance:
    splitNames(`balance, balance due, balance owed, still owed, amount outstanding, outstanding,
    remaining balance, balance remaining, outstanding balance, amount remaining, remaining,
    left to pay, unpaid, amount owed, amount due, owed, owing, due`),
  isPaid: splitNames('paid, paid y n, paid yet, payment status, pay status, payment, status'),
  role: splitNames('role, role type, category, position, type'),
  call: splitNames('call, call time, in, time in, in time, start, start time, clock in'),
  wrap: splitNames('wrap, wrap time, out, time out, out time, end, end time, clock out, finish'),
  payrollCompany: splitNames('payroll company, payroll, payroll house, payroll co, paid by, payer'),
  state: splitNames('state, work state, state worked, st'),
  notes: splitNames('notes, note, comments, comment, memo, remarks, details, description'),
};

/** The formats with fixed headers. A sheet has one if it contains all its `requiredFields`. */
export const FIXED_FORMATS = [
  {
    format: 'residuals',
    requiredFields: ['checkNumber', 'date', 'gross', 'titleGross'],
    // The member id and the payee's name are left out, so that nothing can store them.
    columnNames: {
      date: 'check date',
      production: 'production episode title',
      gross: 'gross amount',
      received: 'net amount',
      titleGross: 'prod title gross amt',
      checkNumber: 'check',
      payrollCompany: 'payroll house',
      company: 'company',
      // These two columns are read only by `detectDateOrder`.
      statusDate: 'check status date',
      datePaid: 'received date',
    },
  },
  {
    format: 'earnings',
    requiredFields: ['date', 'production', 'gross', 'takeHome', 'role', 'hours', 'datePaid'],
    columnNames: {
      date: 'date',
      production: 'production',
      gross: 'gross',
      takeHome: 'take home estimated',
      role: 'role',
      payrollCompany: 'payroll company',
      hours: 'hours',
      isPaid: 'status',
      datePaid: 'received date',
      received: 'received amount',
      stubGross: 'stub gross',
      shortfall: 'shortfall',
      incomeType: 'income type',
      state: 'state',
      taxForm: 'tax form',
      checkNumber: 'check number',
      checks: 'checks',
      reimbursed: 'per diem and reimbursements',
    },
  },
];
