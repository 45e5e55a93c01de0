import { buildUnionShoots, createReviewClient } from './daySupport';
import { MAX_NOTE_LENGTH } from '../../../src/domain/limits';
import { hasSimilarTitle } from '../../../src/domain/shoots/similarTitles';
import { selectDays } from '../../../src/store/selectors';
import {
  buildAdjustment,
  buildAttachment,
  buildExpense,
  buildFollowUp,
  buildMealBreak,
  buildPayment,
  buildProduction,
  buildWardrobeItem,
} from '../../support/factories';
import { buildWeeklyShoots } from '../pay/support';

const IMPORTED = { rateUnit: 'flat', rateCents: 130000, callTime: null, wrapTime: null };
const PARKING = { id: 'parking', label: 'Parking', amountCents: 1500 };

function buildSameDateShoots(...overrides) {
  return buildUnionShoots(overrides.map((fields) => ({ date: '2027-01-04', ...fields })));
}

describe('findDuplicateDays', () => {
  test.each([
    { name: 'equal days', other: {}, expected: ['duplicate_day', -128300] },
    { name: 'an imported day', other: IMPORTED, expected: ['duplicate_day', -130000] },
    {
      name: 'a day without a wrap',
      other: { wrapTime: null, rateCents: 150000 },
      expected: ['duplicate_day', -150000],
    },
    { name: 'a paid day off', other: { workType: 'idle' }, expected: ['worked_day_off', -128300] },
  ])('finds $name, and its fix leaves the worked day', async ({ other, expected }) => {
    const client = await createReviewClient(buildSameDateShoots(other, {}));
    expect(client.listAmounts()).toEqual([expected]);

    await client.fixItem();

    expect(client.getGrossCents()).toBe(128300);
    expect(client.listRecords('shoots')).toMatchObject([{ workType: 'shoot', wrapTime: '12:00' }]);
  });

  test('cuts merged notes at their limit without splitting an emoji', async () => {
    const notes = 'a'.repeat(MAX_NOTE_LENGTH - 3);
    const client = await createReviewClient(
      buildSameDateShoots({ ...IMPORTED, notes: '🎬' }, { notes }),
    );

    await client.fixItem();

    expect(client.listRecords('shoots')[0].notes).toBe(`${notes}\n\n`);
  });

  test.each([
    { name: 'a fitting', other: { workType: 'fitting' } },
    { name: 'a later call', other: { callTime: '14:00', wrapTime: '18:00' } },
    { name: 'a day canceled without pay', other: { isCanceled: true } },
    { name: 'a hold', other: { isTentative: true } },
  ])('accepts $name on the date of a shoot', async ({ other }) => {
    expect((await createReviewClient(buildSameDateShoots({}, other))).listAmounts()).toEqual([]);
  });

  test('accepts another production on the same date', async () => {
    const production = buildProduction({ title: 'Night Desk' });
    const shoots = buildSameDateShoots({}, { productionId: production.id });

    const client = await createReviewClient(shoots, { productions: [production] });

    expect(client.listAmounts()).toEqual([]);
  });

  test('merges a day under a similar title, and takes the details of its production', async () => {
    const production = buildProduction({ title: 'Harbor Lights S2', payrollCompany: 'Marquee' });
    const shoots = buildSameDateShoots({}, { ...IMPORTED, productionId: production.id });
    const client = await createReviewClient(shoots, { productions: [production] });
    expect(client.getReason()).toContain(
      '“Harbor Lights” for $1,283 and “Harbor Lights S2” for $1,300',
    );

    await client.fixItem();

    const [{ productionId }] = client.listRecords('shoots');
    expect(client.store.getState().productions[productionId]).toMatchObject({
      title: 'Harbor Lights',
      payrollCompany: 'Marquee',
    });
  });

  test('moves the records of the removed day to the day that stays', async () => {
    const shoots = buildSameDateShoots({}, IMPORTED);
    const [{ id: keptId }, { id: shootId }] = shoots;
    const children = {
      attachments: [buildAttachment({ shootId })],
      followUps: [buildFollowUp({ shootId })],
      expenses: [buildExpense({ shootId })],
      wardrobeItems: [buildWardrobeItem({ shootId })],
    };
    const payments = [buildPayment({ shootIds: [shootId] })];
    const client = await createReviewClient(shoots, { ...children, payments });

    await client.fixItem();

    const records = Object.keys(children).flatMap(client.listRecords);
    expect(records.map((record) => record.shootId)).toEqual(Array(4).fill(keptId));
    expect(client.listRecords('payments')).toMatchObject([{ shootIds: [keptId] }]);
  });

  test('counts per diem once if the imported day holds it as an unnamed total', async () => {
    const reimbursements = [PARKING, { id: 'per_diem', label: 'Per diem', amountCents: 7500 }];
    const importedItem = { id: 'imported', label: '', amountCents: 9000 };
    const client = await createReviewClient(buildSameDateShoots({}, IMPORTED), {
      paychecks: { 0: { reimbursements }, 1: { reimbursements: [importedItem] } },
    });

    await client.fixItem('duplicate_day');

    const [day] = selectDays(client.store.getState());
    expect(day.paycheck.reimbursements).toEqual(reimbursements);
  });

  test('keeps the notes, bumps and custom lines of both days, each once', async () => {
    const wet = buildAdjustment({ id: 'wet', label: 'Wet' });
    const shoots = buildSameDateShoots(
      { notes: 'Stage 4', adjustments: [buildAdjustment()] },
      {
        notes: 'Voucher 118',
        adjustments: [buildAdjustment({ id: 'typed' }), wet],
        wrapTime: null,
      },
    );
    const client = await createReviewClient(shoots, {
      paychecks: { 1: { customLines: [PARKING] } },
    });
    expect(client.listAmounts()).toEqual([['duplicate_day', -(128300 + 1400)]]);

    await client.fixItem();

    expect(client.getGrossCents()).toBe(128300 + 1400 + 1400 + 1500);
    expect(client.listRecords('shoots')[0].notes).toBe('Stage 4\n\nVoucher 118');
  });

  test('keeps a meal that only the removed day has', async () => {
    const mealBreaks = [buildMealBreak('12:00', '13:00')];
    const shoots = buildSameDateShoots({ wrapTime: '16:00' }, { wrapTime: null, mealBreaks });
    const client = await createReviewClient(shoots);

    await client.fixItem();

    expect(client.listRecords('shoots')).toMatchObject([{ wrapTime: '16:00', mealBreaks }]);
  });

  test('restores the removed day with its payment on Undo', async () => {
    const shoots = buildSameDateShoots({}, IMPORTED);
    const shootIds = [shoots[1].id];
    const client = await createReviewClient(shoots, { payments: [buildPayment({ shootIds })] });

    await client.actions.undoReviewAnswer(await client.fixItem());

    expect(client.getGrossCents()).toBe(128300 + 130000);
    expect(client.listRecords('payments')).toMatchObject([{ shootIds }]);
  });

  test('counts the weekly overtime that a duplicate causes on other days', async () => {
    const shoots = buildWeeklyShoots([{}, {}, {}, {}, {}, { date: '2027-01-04' }]);
    const client = await createReviewClient(shoots);
    const [[, amountCents]] = client.listAmounts();

    expect(client.getGrossCents() + amountCents).toBe(685125);
  });

  test('leaves one of three equal days after two fixes', async () => {
    const client = await createReviewClient(buildSameDateShoots({}, {}, {}));
    expect(client.listItems()).toHaveLength(2);

    await client.fixItem();
    await client.fixItem();

    expect(client.getGrossCents()).toBe(128300);
  });
});

describe('hasSimilarTitle', () => {
  test.each([
    { titles: ['The Long Take', 'long take (Netflix)'], expected: true },
    { titles: ['Law & Order', 'Law and Order - Ep. 104'], expected: true },
    { titles: ['Harbor Lights', 'Harbour Lights'], expected: true },
    { titles: ['Night Desk', 'Nihgt Desk'], expected: true },
    { titles: ['Law & Order', 'Law & Order: SVU'], expected: false },
    { titles: ['Soda spot 1', 'Soda spot 2'], expected: false },
    { titles: ['Bones', 'Jones'], expected: false },
  ])('returns $expected for $titles', ({ titles, expected }) => {
    expect(hasSimilarTitle(...titles.map((title) => ({ title })))).toBe(expected);
  });
});

describe('findDuplicateBumps', () => {
  test('finds a bump that was added as a preset and typed, with its overtime', async () => {
    const adjustments = [buildAdjustment(), buildAdjustment({ id: 'typed', label: 'smoke ' })];
    const shoots = buildUnionShoots([{ adjustments, rateCents: 130000, callTime: '03:00' }]);
    const client = await createReviewClient(shoots);
    // $14, and $14 ÷ 8 × 1.5 for the ninth hour.
    expect(client.listAmounts()).toEqual([['duplicate_bump', -1662]]);

    await client.fixItem();

    expect(client.listRecords('shoots')[0].adjustments).toEqual([buildAdjustment()]);
  });

  test('finds a custom line that was added twice', async () => {
    const paychecks = { 0: { customLines: [PARKING, { ...PARKING, id: 'other' }] } };
    const client = await createReviewClient(buildUnionShoots([{}]), { paychecks });

    await client.fixItem();

    expect(client.getGrossCents()).toBe(128300 + 1500);
  });

  test('accepts several further wardrobe changes', async () => {
    const adjustments = [1, 2].map((index) =>
      buildAdjustment({ id: `further_wardrobe_change:${index}` }),
    );

    const client = await createReviewClient(buildUnionShoots([{ adjustments }]));

    expect(client.listAmounts()).toEqual([]);
  });
});
