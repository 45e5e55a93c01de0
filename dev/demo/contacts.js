import { createDemoId } from './createDemoId';
import { BACKLOT_PAY, MARQUEE_PAYROLL, PRODUCTIONS, SLATE_LEDGER } from './productions';

const { harborLights, nightDesk, paperMoons, theLongTake, secondShift, canyonCounty } = PRODUCTIONS;

function buildContact({ productions, ...fields }) {
  return {
    id: createDemoId('contact', fields.name),
    email: `${fields.name.toLowerCase().replace(' ', '.')}@example.com`,
    notes: '',
    productionIds: productions.map((production) => production.id),
    distinctContactIds: [],
    ...fields,
  };
}

function buildPayrollContact(payroll, fields) {
  const productions = Object.values(PRODUCTIONS).filter(
    (production) => production.payroll === payroll,
  );
  return buildContact({ category: 'payroll', company: payroll.name, productions, ...fields });
}

// 555-0100 to 555-0199 are reserved for fiction.
export const CONTACTS = [
  buildContact({
    name: 'Dana Whitfield',
    category: 'casting',
    phone: '(310) 555-0142',
    company: 'Whitfield Casting',
    notes: 'Wants self-tapes by noon. Slate with height.',
    productions: [harborLights, paperMoons],
  }),
  buildContact({
    name: 'Marcus Oyelaran',
    category: 'casting',
    phone: '(818) 555-0117',
    company: 'Crowd Scene Casting',
    notes: 'Text for rush calls.',
    productions: [nightDesk, secondShift, canyonCounty],
  }),
  // The same number in another format, so the duplicate banner has a pair to show.
  buildContact({
    name: 'Marcus (rush calls)',
    category: 'casting',
    phone: '+1 818.555.0117',
    email: 'rush.calls@example.com',
    company: null,
    productions: [],
  }),
  buildContact({
    name: 'Priya Raman',
    category: 'on_set',
    phone: '(323) 555-0164',
    company: harborLights.studio,
    notes: '2nd AD. Signs the vouchers at wrap.',
    productions: [harborLights],
  }),
  buildContact({
    name: 'Theo Lindqvist',
    category: 'on_set',
    phone: '(818) 555-0188',
    company: nightDesk.studio,
    notes: 'Key costumer.',
    productions: [nightDesk],
  }),
  buildContact({
    name: 'Carla Benavides',
    category: 'on_set',
    phone: '(661) 555-0129',
    company: theLongTake.studio,
    notes: 'Stunt coordinator. Bring your own pads.',
    productions: [theLongTake, canyonCounty],
  }),
  buildPayrollContact(MARQUEE_PAYROLL, { name: 'Helen Okafor', phone: '(818) 555-0153' }),
  buildPayrollContact(BACKLOT_PAY, { name: 'Sam Delacroix', phone: '(213) 555-0171' }),
  buildPayrollContact(SLATE_LEDGER, {
    name: 'Victor Huang',
    phone: '(310) 555-0196',
    notes: 'Easiest to reach before 10. Have the voucher number ready.',
  }),
];
