import { createClientWithShoot, SHOOT } from './support';
import { MAX_MEAL_COUNT } from '../../src/domain/limits';
import { selectDay, selectDeviceValues } from '../../src/store/selectors';
import { createTestClient } from '../support/createTestClient';
import { buildGoal, buildMealBreak } from '../support/factories';
import { runTestAction } from '../support/transactions';

const GOAL = buildGoal({ targetCents: 100 });
const createClientWithGoal = () => createTestClient({ records: { goals: [GOAL] } });

describe('a transaction', () => {
  test('writes several records with one setMany', async () => {
    const client = await createClientWithShoot();
    const setMany = jest.spyOn(client.services.storage, 'setMany');

    await runTestAction(client, (transaction) => {
      transaction.saveRecord('goals', GOAL);
      transaction.deleteRecord('shoots', SHOOT.id);
    });

    expect(setMany.mock.calls.map(([values]) => Object.keys(values).length)).toEqual([2]);
  });

  test('writes nothing when one record is invalid', async () => {
    const client = await createClientWithShoot();

    const write = runTestAction(client, (transaction) => {
      transaction.deleteRecord('shoots', SHOOT.id);
      transaction.saveRecord('goals', buildGoal({ targetCents: -1 }));
    });

    await expect(write).rejects.toThrow('targetCents');
    expect(client.listRecords('shoots')).toEqual([SHOOT]);
  });
});

describe('transaction.state', () => {
  test('shows a selector each staged write', async () => {
    const notes = await runTestAction(await createClientWithShoot(), (transaction) =>
      ['First', 'Second'].map((text) => {
        transaction.updateRecord('shoots', SHOOT.id, { notes: text });
        return selectDay(transaction.state, SHOOT.id).shoot.notes;
      }),
    );

    expect(notes).toEqual(['First', 'Second']);
  });

  test('holds a staged device value', async () => {
    const values = await runTestAction(await createTestClient(), (transaction) => {
      transaction.setDeviceValue('calendarEventIds', 'shoot-1', 'event-1');
      return selectDeviceValues(transaction.state, 'calendarEventIds');
    });

    expect(values).toEqual({ 'shoot-1': 'event-1' });
  });

  test('is a snapshot that a later write does not change', async () => {
    const goals = await runTestAction(await createTestClient(), (transaction) => {
      transaction.saveRecord('goals', GOAL);
      const { state } = transaction;
      transaction.deleteRecord('goals', GOAL.id);
      return state.goals;
    });

    expect(Object.keys(goals)).toEqual([GOAL.id]);
  });
});

describe('createRecordIfAbsent', () => {
  const createGoal = (transaction) =>
    transaction.createRecordIfAbsent('goals', { id: GOAL.id, targetCents: 200 });

  test('leaves a live record unchanged', async () => {
    const client = await createClientWithGoal();

    await runTestAction(client, createGoal);

    expect(client.listRecords('goals')).toEqual([GOAL]);
  });

  test('replaces a deleted record', async () => {
    const client = await createClientWithGoal();
    await client.actions.deleteRecord('goals', GOAL.id);

    await runTestAction(client, createGoal);

    expect(client.listRecords('goals')).toMatchObject([{ targetCents: 200 }]);
  });
});

describe('a list that a merge left over its limit', () => {
  const buildMeals = (mealCount) =>
    Array.from({ length: mealCount }, (_, index) => buildMealBreak(`${10 + index}:00`, null));

  async function updateMergedShoot(changes) {
    const shoot = { ...SHOOT, mealBreaks: buildMeals(MAX_MEAL_COUNT + 2) };
    const { actions } = await createClientWithShoot({ shoots: [shoot] });
    return actions.updateRecord('shoots', SHOOT.id, changes);
  }

  test('allows an edit of another field', async () => {
    await expect(updateMergedShoot({ notes: 'Gate 4' })).resolves.toMatchObject({
      notes: 'Gate 4',
    });
  });

  test('can shrink one item at a time', async () => {
    const mealBreaks = buildMeals(MAX_MEAL_COUNT + 1);

    await expect(updateMergedShoot({ mealBreaks })).resolves.toMatchObject({ mealBreaks });
  });

  test('cannot grow', async () => {
    const mealBreaks = buildMeals(MAX_MEAL_COUNT + 3);

    await expect(updateMergedShoot({ mealBreaks })).rejects.toThrow('mealBreaks');
  });
});
