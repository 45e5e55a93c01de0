import { HARBOR_LIGHTS, NIGHT_DESK, renderShootRoute } from './support';
import { selectDays } from '../../../src/store/selectors';
import { buildContact, buildShoot } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';

const shoots = [
  buildShoot({ productionId: NIGHT_DESK.id, date: '2027-01-11' }),
  buildShoot({ productionId: NIGHT_DESK.id, date: '2027-01-12' }),
  buildShoot({ productionId: HARBOR_LIGHTS.id, date: '2027-01-13' }),
];
const contacts = [buildContact({ productionIds: [NIGHT_DESK.id] })];

async function changeFirstShootTitle(title, scopeLabel) {
  const { client, listRecords } = await renderShootRoute(`/shoot/${shoots[0].id}/edit`, {
    records: { shoots, contacts },
  });
  await fillField('Production', title);
  await pressButton('Save shoot');
  await pressButton(scopeLabel);
  return {
    productions: selectDays(client.store.getState()).map((day) => day.production),
    contact: listRecords('contacts')[0],
  };
}

describe('EditShootScreen with a title that two shoots share', () => {
  test('renames the production for all shoots', async () => {
    const { productions } = await changeFirstShootTitle('Late Desk', 'Change all 2 shoots');

    const expectedProduction = { id: NIGHT_DESK.id, title: 'Late Desk', year: NIGHT_DESK.year };
    expect(productions).toMatchObject([expectedProduction, expectedProduction, HARBOR_LIGHTS]);
  });

  test('gives only the edited shoot a new production', async () => {
    const { productions } = await changeFirstShootTitle('Late Desk', 'Only this shoot');

    expect(productions).toMatchObject([{ title: 'Late Desk' }, NIGHT_DESK, HARBOR_LIGHTS]);
  });

  test('moves all shoots to the production that has the new title', async () => {
    const { productions } = await changeFirstShootTitle('harbor lights', 'Change all 2 shoots');

    expect(productions).toEqual([HARBOR_LIGHTS, HARBOR_LIGHTS, HARBOR_LIGHTS]);
  });

  test('moves the contacts with the shoots', async () => {
    const { contact } = await changeFirstShootTitle('Harbor Lights', 'Change all 2 shoots');

    expect(contact.productionIds).toEqual([HARBOR_LIGHTS.id]);
  });
});

test('EditShootScreen keeps the contacts when an only shoot is corrected to an existing title', async () => {
  const { listRecords } = await renderShootRoute(`/shoot/${shoots[2].id}/edit`, {
    records: { shoots, contacts: [buildContact({ productionIds: [HARBOR_LIGHTS.id] })] },
  });

  await fillField('Production', 'Night Desk');
  await pressButton('Save shoot');

  expect(listRecords('contacts')[0].productionIds).toEqual([NIGHT_DESK.id]);
});
