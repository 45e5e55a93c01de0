import { createClientWithShoot, PRODUCTION, SHOOT } from './support';
import { createTestClient } from '../support/createTestClient';
import { buildContact, buildPayment, buildProduction, buildShoot } from '../support/factories';

const TARGET = buildProduction({ title: 'Night Desk', studio: 'Copperline' });

function createClientWithTarget(records) {
  return createClientWithShoot({
    productions: [PRODUCTION, TARGET],
    shoots: [SHOOT, buildShoot({ productionId: TARGET.id })],
    ...records,
  });
}

describe('findOrCreateProduction', () => {
  test('returns the production whose title differs in case, accents and spacing', async () => {
    const { actions } = await createClientWithShoot();

    expect(await actions.findOrCreateProduction('cafe  NINO')).toEqual(PRODUCTION);
  });

  test('gives one new title the same id on two devices', async () => {
    const firstClient = await createTestClient();
    const secondClient = await createTestClient();
    await secondClient.actions.findOrCreateProduction('Paper Moons');

    const first = await firstClient.actions.findOrCreateProduction('Night Ferry');
    const second = await secondClient.actions.findOrCreateProduction('night ferry');

    expect(second.id).toBe(first.id);
  });

  test('creates another production when a renamed one holds the id', async () => {
    const { actions, listRecords } = await createTestClient();
    const { id } = await actions.findOrCreateProduction('Untitled Pilot');
    await actions.renameProduction(id, 'Night Ferry');

    await actions.findOrCreateProduction('Untitled Pilot');

    const titles = listRecords('productions').map(({ title }) => title);
    expect(titles).toEqual(['Night Ferry', 'Untitled Pilot']);
  });

  test('prefers the production with shoots to an unlisted one with its title', async () => {
    const { actions } = await createClientWithShoot({ productions: [TARGET, PRODUCTION] });
    await actions.renameProduction(PRODUCTION.id, TARGET.title);

    const production = await actions.findOrCreateProduction(TARGET.title);

    expect(production.id).toBe(PRODUCTION.id);
  });
});

describe('renameProduction to the title of another production', () => {
  test('moves its shoots and payments', async () => {
    const payments = [buildPayment({ productionId: PRODUCTION.id, kind: 'residual' })];
    const { actions, listRecords } = await createClientWithTarget({ payments });

    await actions.renameProduction(PRODUCTION.id, 'night desk');

    const records = [...listRecords('shoots'), ...listRecords('payments')];
    expect(records.map(({ productionId }) => productionId)).toEqual(Array(3).fill(TARGET.id));
  });

  test('leaves one link on a contact of both', async () => {
    const contacts = [buildContact({ productionIds: [PRODUCTION.id, TARGET.id] })];
    const { actions, listRecords } = await createClientWithTarget({ contacts });

    await actions.renameProduction(PRODUCTION.id, TARGET.title);

    expect(listRecords('contacts')[0].productionIds).toEqual([TARGET.id]);
  });

  test('fills only the blank details of the target', async () => {
    const productions = [{ ...PRODUCTION, studio: 'Larkfield' }, TARGET];
    const { actions } = await createClientWithTarget({ productions });

    const production = await actions.renameProduction(PRODUCTION.id, TARGET.title);

    expect(production).toMatchObject({ studio: 'Copperline', payrollCompany: 'Marquee' });
  });
});
