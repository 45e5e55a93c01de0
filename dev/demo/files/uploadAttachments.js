import { encodePdf } from './encodePdf';
import { encodePng } from './encodePng';
import { PEACOAT_PICTURE, RECEIPT_PICTURE } from './pictures';
import { MS_PER_DAY } from '../../../src/domain/dates';
import { EXPENSE_IDS } from '../buildExpenses';
import { PAYMENT_IDS } from '../buildPayments';
import { createDemoId } from '../createDemoId';
import { SHOOT_IDS } from '../schedule';

const RECEIPT_BYTES = encodePng(RECEIPT_PICTURE);

// The server keeps the first upload of an id, so the content must not depend on today's date.
const FILES = [
  {
    name: 'Call sheet, day 12.pdf',
    kind: 'call_sheet',
    shootId: SHOOT_IDS.today,
    daysAgo: 0,
    bytes: encodePdf('Harbor Lights: call sheet, day 12', [
      'Location: Dock C, Oxnard. Park in the north lot.',
      'Scene 31  EXT. MARINA - DAY  Nora finds the boat.',
      'Scene 32  INT. WHEELHOUSE - DAY  The logbook is missing.',
      'Scene 40  EXT. BREAKWATER - DUSK  The lights come on.',
      '2nd AD: Priya Raman, (323) 555-0164',
    ]),
  },
  {
    name: 'Peacoat fitting.png',
    kind: 'photo',
    shootId: SHOOT_IDS.today,
    daysAgo: 1,
    bytes: encodePng(PEACOAT_PICTURE),
  },
  {
    name: 'Parking receipt.png',
    kind: 'receipt',
    expenseId: EXPENSE_IDS.parkingExpense,
    daysAgo: 4,
    bytes: RECEIPT_BYTES,
  },
  {
    name: 'Signed voucher.pdf',
    kind: 'voucher',
    shootId: SHOOT_IDS.underpaid,
    daysAgo: 14,
    bytes: encodePdf('Night Desk: stand-in voucher', [
      'Call: 6:00 AM',
      'Meal: 1:45 PM to 2:15 PM',
      'Wrap: 5:00 PM',
      'Meal penalties: 4',
    ]),
  },
  {
    name: 'Signed Exhibit G.pdf',
    kind: 'voucher',
    shootId: SHOOT_IDS.forcedCall,
    daysAgo: 4,
    bytes: encodePdf('The Long Take: Exhibit G', [
      'Call: 6:00 AM',
      'Meal: 12:00 PM to 1:00 PM',
      'Wrap: 7:00 PM',
    ]),
  },
  {
    name: 'Night Desk stub.png',
    kind: 'pay_stub',
    paymentId: PAYMENT_IDS.shortCheck,
    daysAgo: 6,
    bytes: RECEIPT_BYTES,
  },
  {
    name: 'Headshot invoice.pdf',
    kind: 'receipt',
    expenseId: EXPENSE_IDS.headshotExpense,
    daysAgo: 38,
    bytes: encodePdf('Northside Portraits: invoice', ['Session, three looks: $450.00']),
  },
];

/** Uploads the demo files and returns their attachment records. */
export function uploadAttachments(user, now) {
  return Promise.all(
    FILES.map(async ({ bytes, daysAgo, ...fields }) => {
      const id = createDemoId('attachment', fields.name);
      const createdAt = new Date(now - daysAgo * MS_PER_DAY).toISOString();
      return { id, createdAt, ...fields, ...(await user.uploadFile(id, bytes)) };
    }),
  );
}
