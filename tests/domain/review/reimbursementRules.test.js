import { buildUnionShoots, createReviewClient, PRODUCTION } from './daySupport';
import { selectReviewItems, selectYearEarnings } from '../../../src/store/selectors';
import { DEFAULT_CLOCK } from '../../support/buildState';
import { buildPayment } from '../../support/factories';

const SHOOTS = buildUnionShoots([{}]);
const PER_DIEM = { id: 'line', label: 'Per diem', amountCents: 7500 };

function createLineClient(fields) {
  return createReviewClient(SHOOTS, { paychecks: [{ customLines: [{ ...PER_DIEM, ...fields }] }] });
}

describe('a custom line', () => {
  test.each(['Per diem', 'PERDIEM day 2', 'per-diem', 'Parking reimb.'])(
    'named %s has an item',
    async (label) => {
      const client = await createLineClient({ label });

      expect(client.listAmounts()).toEqual([['reimbursement_as_wages', -7500]]);
    },
  );

  test.each([{ label: 'Advance' }, { amountCents: -7500 }])(
    'with %j has no item',
    async (fields) => {
      const client = await createLineClient(fields);

      expect(client.listAmounts()).toEqual([]);
    },
  );

  test('becomes a reimbursement through the fix', async () => {
    const client = await createLineClient();

    await client.fixItem();

    expect(client.store.getState().paychecks[SHOOTS[0].id]).toMatchObject({
      customLines: [],
      reimbursements: [PER_DIEM],
    });
  });
});

test('per diem on a paid day that also arrived alone counts once after the fix', async () => {
  const { store, actions } = await createReviewClient(SHOOTS, {
    paychecks: [{ reimbursements: [PER_DIEM] }],
    payments: [
      buildPayment({ shootIds: [SHOOTS[0].id], receivedCents: 100000 }),
      buildPayment({ kind: 'reimbursement', productionId: PRODUCTION.id, receivedCents: 7500 }),
    ],
  });
  const [item] = selectReviewItems(store.getState(), DEFAULT_CLOCK);

  await actions.answerReviewItem(item, { today: DEFAULT_CLOCK.today, fixIndex: 0 });

  expect(selectYearEarnings(store.getState(), 2027)).toMatchObject({
    reimbursedCents: 7500,
    receivedCents: 100000,
  });
});

test('per diem that is on a day twice has an item', async () => {
  const reimbursements = [PER_DIEM, { ...PER_DIEM, id: 'copy' }];

  const client = await createReviewClient(SHOOTS, { paychecks: [{ reimbursements }] });

  expect(client.listAmounts()).toEqual([['duplicate_reimbursement', -7500]]);
});
