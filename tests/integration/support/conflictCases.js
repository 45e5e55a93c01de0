import {
  ATTACHMENT,
  BOOKED_SHOOT,
  CONTACT,
  DUPLICATE_CONTACT,
  FOLLOW_UP,
  PRODUCTIONS,
  WARDROBE_ITEM,
  WRAPPED_SHOOT,
} from './conflictDevices';
import { getDayPay } from '../../../src/domain/pay/dayPay';
import {
  selectCheckFollowUps,
  selectDay,
  selectDays,
  selectLedger,
  selectProfile,
  selectShootAttachments,
  selectShootFollowUps,
  selectShootWardrobeItems,
} from '../../../src/store/selectors';
import { buildAdjustment, buildShoot, createTestId } from '../../support/factories';

const WEDNESDAY_SHOOT = buildShoot({ productionId: BOOKED_SHOOT.productionId, date: '2027-01-13' });
const PHOTO_ID = createTestId();
const DEFAULT_RATE = { rateCents: 27000, rateUnit: 'daily', guaranteedHours: null };
const ATLANTA_ZONE = { id: 'atlanta', name: 'Atlanta', lat: 33.749, lng: -84.388, radiusMiles: 30 };
const WORKED_TIMES = {
  checkInAt: '2027-01-12T15:00:00.000Z',
  mealBreaks: [{ start: '13:00', end: '13:30' }],
  wrapTime: '19:30',
};

/** Returns the edit that calls the named action on a device. */
function bindAction(name, ...parameters) {
  return ({ actions }) => actions[name](...parameters);
}

async function recordWorkday({ actions, setClock }) {
  const timesByAction = {
    recordCheckIn: '07:00',
    startMeal: '13:00',
    endMeal: '13:30',
    wrapShoot: '19:30',
  };
  for (const [name, time] of Object.entries(timesByAction)) {
    setClock(`2027-01-12T${time}:00-08:00`);
    await actions.applyClockTap(BOOKED_SHOOT.id, name);
  }
}

function selectPricedDay(state, shootId) {
  const day = selectDay(state, shootId);
  return { ...day, grossCents: getDayPay(day).grossCents };
}

const selectBookedDay = (state) => selectPricedDay(state, BOOKED_SHOOT.id);
const selectWrappedDay = (state) => selectPricedDay(state, WRAPPED_SHOOT.id);
const selectContacts = (state) => Object.values(state.contacts);
const bindLink = ({ id }) =>
  bindAction('setProductionLink', { contactId: CONTACT.id, productionId: id, isLinked: true });
const bindBump = (id, amountCents) =>
  bindAction('updateShoot', WRAPPED_SHOOT.id, {
    adjustments: [buildAdjustment({ id, amountCents, isBaseRateAdjustment: false })],
  });
const bindBooking = (production) => {
  const shoot = buildShoot();
  return bindAction('bookDays', shoot.id, { ...shoot, dates: [shoot.date], production });
};

/** Two devices each make one of `edits`. The result must not depend on which is the newer. */
const COMMUTATIVE_CASES = [
  {
    name: "the deletion of a week's first day, which has a follow-up, and a new day in that week",
    edits: [
      bindAction('deleteShoot', BOOKED_SHOOT.id),
      bindAction('saveRecord', 'shoots', WEDNESDAY_SHOOT),
    ],
    selectResult: (state) =>
      selectCheckFollowUps(state, { days: [selectDay(state, WEDNESDAY_SHOOT.id)] }),
    expected: [{ id: FOLLOW_UP.id }],
  },
  {
    name: "a day's times and its address",
    edits: [recordWorkday, bindAction('updateShoot', BOOKED_SHOOT.id, { locationLabel: 'Lot B' })],
    selectResult: selectBookedDay,
    expected: { shoot: { ...WORKED_TIMES, locationLabel: 'Lot B' }, grossCents: 175000 },
  },
  {
    name: "a day's times and its rate",
    edits: [recordWorkday, bindAction('updateShoot', BOOKED_SHOOT.id, { rateCents: 200000 })],
    selectResult: selectBookedDay,
    expected: { shoot: WORKED_TIMES, grossCents: 350000 },
  },
  {
    name: "a day's times and a fitting flag",
    edits: [
      recordWorkday,
      bindAction('updateRecord', 'wardrobeItems', WARDROBE_ITEM.id, { fitting: true }),
    ],
    selectResult: selectBookedDay,
    expected: { shoot: WORKED_TIMES, grossCents: 187500 },
  },
  {
    name: 'a tax rate, default rate and photo, and a theme and another default rate',
    edits: [
      async ({ actions }) => {
        const defaultRates = [{ ...DEFAULT_RATE, roleType: 'stand_in' }];
        await actions.updateProfile({ taxRatePct: 31, defaultRates });
        await actions.updateProfile({ photoUrl: `/files/${PHOTO_ID}` });
      },
      bindAction('updateProfile', {
        theme: 'dark',
        defaultRates: [{ ...DEFAULT_RATE, roleType: 'background' }],
      }),
    ],
    selectResult: selectProfile,
    expected: {
      taxRatePct: 31,
      defaultRates: [DEFAULT_RATE, DEFAULT_RATE],
      photoUrl: `/files/${PHOTO_ID}`,
      theme: 'dark',
    },
  },
  {
    name: "a contact's note and its email",
    edits: [
      bindAction('updateRecord', 'contacts', CONTACT.id, { notes: 'Prefers texts' }),
      bindAction('updateRecord', 'contacts', CONTACT.id, { email: 'dana@example.com' }),
    ],
    selectResult: (state) => state.contacts[CONTACT.id],
    expected: { notes: 'Prefers texts', email: 'dana@example.com' },
  },
  {
    name: 'a custom pay line, and a wrap time with an expected date',
    edits: [
      bindAction('savePaycheck', WRAPPED_SHOOT.id, {
        paycheckChanges: { customLines: [{ id: 'kit', label: 'Kit fee', amountCents: 25000 }] },
      }),
      bindAction('savePaycheck', WRAPPED_SHOOT.id, {
        shootEdit: {
          collection: 'shoots',
          initialRecord: WRAPPED_SHOOT,
          fields: { wrapTime: '17:30' },
        },
        paycheckChanges: { expectedDate: '2027-03-01' },
      }),
    ],
    selectResult: selectWrappedDay,
    expected: { paycheck: { expectedDate: '2027-03-01' }, grossCents: 137500 + 25000 },
  },
  {
    name: 'two different bumps',
    edits: [bindBump('smoke', 1400), bindBump('wet', 2000)],
    selectResult: selectWrappedDay,
    expected: { grossCents: 175000 + 1400 + 2000 },
  },
  {
    name: 'two different production links',
    edits: PRODUCTIONS.map(bindLink),
    selectResult: (state) => [...state.contacts[CONTACT.id].productionIds].sort(),
    expected: PRODUCTIONS.map(({ id }) => id),
  },
  {
    name: "a contact merge and the kept contact's group",
    edits: [
      bindAction('saveContactMerge', [CONTACT.id, DUPLICATE_CONTACT.id], { regionCode: 'US' }),
      bindAction('updateRecord', 'contacts', CONTACT.id, { category: 'payroll' }),
    ],
    selectResult: selectContacts,
    expected: [{ category: 'payroll', company: DUPLICATE_CONTACT.company }],
  },
  {
    name: 'a deleted shoot and its payment',
    edits: [
      bindAction('deleteShoot', WRAPPED_SHOOT.id, { deletesPayments: true }),
      bindAction('savePayment', {
        shootIds: [WRAPPED_SHOOT.id],
        receivedDate: '2027-01-08',
        receivedCents: 131250,
      }),
    ],
    selectResult: (state) => Object.values(state.payments).map(selectLedger(state).getCheck),
    expected: [{ receivedCents: 131250, days: [{ shoot: { id: WRAPPED_SHOOT.id } }] }],
  },
  {
    name: 'one new title booked on both',
    edits: [
      bindBooking({ title: 'Night Desk', payrollCompany: 'Marquee' }),
      bindBooking({ title: 'night  desk', payrollCompany: null }),
    ],
    selectResult: (state) =>
      [...new Set(selectDays(state).map(({ production }) => production))].filter(
        ({ id }) => id !== PRODUCTIONS[0].id,
      ),
    expected: [{ payrollCompany: 'Marquee' }],
  },
  {
    name: 'a budget copied on both',
    edits: [bindAction('copyBudget', '2027-02'), bindAction('copyBudget', '2027-02')],
    selectResult: (state) =>
      Object.values(state.budgetCategories).filter(({ month }) => month === '2027-02'),
    expected: [{ name: 'Rent', plannedCents: 180000 }],
  },
  {
    name: 'a deleted and a renamed file',
    edits: [
      bindAction('deleteRecord', 'attachments', ATTACHMENT.id),
      bindAction('updateRecord', 'attachments', ATTACHMENT.id, { name: 'Day 2.pdf' }),
    ],
    selectResult: (state) => Object.values(state.attachments),
    expected: [],
  },
  {
    name: 'a custom zone and a wrap time',
    edits: [
      bindAction('updateProfile', { customStudioZones: [ATLANTA_ZONE] }),
      bindAction('updateShoot', WRAPPED_SHOOT.id, { wrapTime: '19:00' }),
    ],
    selectResult: selectWrappedDay,
    expected: { shoot: { wrapTime: '19:00', milesOutside: 12 } },
  },
  {
    name: 'a custom zone and a deleted shoot',
    edits: [
      bindAction('updateProfile', { customStudioZones: [ATLANTA_ZONE] }),
      bindAction('deleteShoot', WRAPPED_SHOOT.id),
    ],
    selectResult: (state) => Object.keys(state.shoots),
    expected: [BOOKED_SHOOT.id],
  },
  {
    name: 'a deleted and an edited shoot',
    edits: [
      bindAction('deleteShoot', BOOKED_SHOOT.id),
      bindAction('updateShoot', BOOKED_SHOOT.id, { notes: 'Gate 4' }),
    ],
    selectResult: (state) => [
      state.shoots[BOOKED_SHOOT.id],
      ...selectShootWardrobeItems(state, BOOKED_SHOOT.id),
      ...selectShootFollowUps(state, BOOKED_SHOOT.id),
      ...selectShootAttachments(state, BOOKED_SHOOT.id),
    ],
    expected: [
      { notes: 'Gate 4' },
      ...[WARDROBE_ITEM, FOLLOW_UP, ATTACHMENT].map(({ id }) => ({ id })),
    ],
  },
];

/** In each case the first of `edits` is the older. */
export const CONFLICT_CASES = COMMUTATIVE_CASES.flatMap((conflict) => [
  conflict,
  { ...conflict, name: `${conflict.name}, reversed`, edits: conflict.edits.toReversed() },
]);
