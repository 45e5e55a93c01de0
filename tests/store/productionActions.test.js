import { createClientWithShoot, PRODUCTION, SHOOT } from './support';
import {
  findOrCreateProduction,
  renameProduction,
} from '../../src/store/actions/productionActions';
import { createTestClient } from '../support/createTestClient';
import { buildContact, buildPayment, buildProduction, buildShoot } from '../support/factories';
import { runTestAction } from '../support/transactions';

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
    const client = await createClientWithShoot();

    expect(await runTestAction(client, findOrCreateProduction, 'cafe  NINO')).toEqual(PRODUCTION);
  });

  test('gives one new title the same id on two devices', async () => {
    const firstClient = await createTestClient();
    const secondClient = await createTestClient();
    await runTestAction(secondClient, findOrCreateProduction, 'Paper Moons');

    const first = await runTestAction(firstClient, findOrCreateProduction, 'Night Ferry');
    const second = await runTestAction(secondClient, findOrCreateProduction, 'night ferry');

    expect(second.id).toBe(first.id);
  });

  test('creates another production when a renamed one holds the id', async () => {
    const client = await createTestClient();
    const { id } = await runTestAction(client, findOrCreateProduction, 'Untitled Pilot');
    await runTestAction(client, renameProduction, id, 'Night Ferry');

    await runTestAction(client, findOrCreateProduction, 'Untitled Pilot');

    const titles = client.listRecords('productions').map(({ title }) => title);
    expect(titles).toEqual(['Night Ferry', 'Untitled Pilot']);
  });

  test('prefers the production with shoots to an unlisted one with its title', async () => {
    const client = await createClientWithShoot({ productions: [TARGET, PRODUCTION] });
    await runTestAction(client, renameProduction, PRODUCTION.id, TARGET.title);

    const production = await runTestAction(client, findOrCreateProduction, TARGET.title);

    expect(production.id).toBe(PRODUCTION.id);
  });
});

describe('renameProduction to the title of another production', () => {
  test('moves its shoots and payments', async () => {
    const payments = [buildPayment({ productionId: PRODUCTION.id, kind: 'residual' })];
    const client = await createClientWithTarget({ payments });

    await runTestAction(client, renameProduction, PRODUCTION.id, 'night desk');

    const records = [...client.listRecords('shoots'), ...client.listRecords('payments')];
    expect(records.map(({ productionId }) => productionId)).toEqual(Array(3).fill(TARGET.id));
  });

  test('leaves one link on a contact of both', async () => {
    const contacts = [buildContact({ productionIds: [PRODUCTION.id, TARGET.id] })];
    const client = await createClientWithTarget({ contacts });

    await runTestAction(client, renameProduction, PRODUCTION.id, TARGET.title);

    expect(client.listRecords('contacts')[0].productionIds).toEqual([TARGET.id]);
  });

  test('fills only the blank details of the target', async () => {
    const productions = [{ ...PRODUCTION, studio: 'Larkfield' }, TARGET];
    const client = await createClientWithTarget({ productions });

    const production = await runTestAction(client, renameProduction, PRODUCTION.id, TARGET.title);

    expect(production).toMatchObject({ studio: 'Copperline', payrollCompany: 'Marquee' });
  });
});
