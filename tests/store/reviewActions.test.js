import { listChangedFields } from '../../src/store/recordEdits';
import { selectReviewItems } from '../../src/store/selectors';
import { DEFAULT_CLOCK } from '../support/buildState';
import { createTestClient } from '../support/createTestClient';
import { buildDay, buildRecords } from '../support/factories';

const { today } = DEFAULT_CLOCK;
const UNTIMED_DAY = { shoot: { date: '2026-12-08' } };
const PASSED_HOLD = { shoot: { date: '2026-12-08', isTentative: true } };
const RELEASE = { today, fixIndex: 0 };
const BOOK = { today, fixIndex: 1 };

async function createReviewClient(dayOverrides) {
  const day = buildDay(dayOverrides);
  const client = await createTestClient({ records: buildRecords([day]) });
  const listItems = () => selectReviewItems(client.store.getState(), DEFAULT_CLOCK);
  return {
    ...client.actions,
    shootId: day.shoot.id,
    item: listItems()[0],
    listRuleIds: () => listItems().map(({ ruleId }) => ruleId),
    getRecord: (collection) => client.store.getState()[collection][day.shoot.id],
  };
}

describe('answerReviewItem', () => {
  test('closes an item without changing its shoot when no fix is chosen', async () => {
    const client = await createReviewClient(UNTIMED_DAY);
    const shoot = client.getRecord('shoots');

    await client.answerReviewItem(client.item, { today });

    expect(client.listRuleIds()).toEqual([]);
    expect(listChangedFields(shoot, client.getRecord('shoots'))).toEqual([]);
  });

  test('keeps an item closed after an edit that leaves its facts', async () => {
    const client = await createReviewClient(UNTIMED_DAY);
    await client.answerReviewItem(client.item, { today });

    await client.updateShoot(client.shootId, { notes: 'Stage 4' });

    expect(client.listRuleIds()).toEqual([]);
  });

  test('reopens an item when its facts change', async () => {
    const client = await createReviewClient(UNTIMED_DAY);
    await client.answerReviewItem(client.item, { today });

    await client.updateRecord('shoots', client.shootId, { wrapTime: '12:00', isWrapPlanned: true });

    expect(client.listRuleIds()).toEqual(['missing_times']);
  });

  test("drops the oldest of a day's 20 answers", async () => {
    const answers = Array.from({ length: 20 }, (_item, index) => `answer_${index}`);
    const client = await createReviewClient({
      shoot: { ...UNTIMED_DAY.shoot, wrapTime: null, mealBreaks: [] },
      paycheck: { dismissedSuggestions: answers },
    });

    await client.answerReviewItem(client.item, { today });

    expect(client.getRecord('paychecks').dismissedSuggestions).toEqual([
      ...answers.slice(1),
      expect.any(String),
    ]);
  });

  test('applies only the first of two answers to one item', async () => {
    const client = await createReviewClient(PASSED_HOLD);

    const [, secondChanges] = await Promise.all([
      client.answerReviewItem(client.item, BOOK),
      client.answerReviewItem(client.item, RELEASE),
    ]);

    expect(secondChanges).toBeNull();
    expect(client.getRecord('shoots')).toMatchObject({ isTentative: false, isCanceled: false });
  });

  test('returns null for an item whose shoot was deleted', async () => {
    const client = await createReviewClient(PASSED_HOLD);
    await client.deleteShoot(client.shootId);

    expect(await client.answerReviewItem(client.item, BOOK)).toBeNull();
  });
});

describe('undoReviewAnswer', () => {
  test.each([
    { name: 'a fix', day: PASSED_HOLD, answer: RELEASE, expectedRuleId: 'passed_hold' },
    { name: 'a dismissal', day: UNTIMED_DAY, answer: { today }, expectedRuleId: 'missing_times' },
  ])('reopens the item of $name', async ({ day, answer, expectedRuleId }) => {
    const client = await createReviewClient(day);
    const changes = await client.answerReviewItem(client.item, answer);

    await client.undoReviewAnswer(changes);

    expect(client.listRuleIds()).toEqual([expectedRuleId]);
  });

  test('returns false and keeps a record that was edited after the answer', async () => {
    const client = await createReviewClient(PASSED_HOLD);
    const changes = await client.answerReviewItem(client.item, BOOK);
    await client.updateShoot(client.shootId, { wrapTime: '12:00' });

    expect(await client.undoReviewAnswer(changes)).toBe(false);
    expect(client.getRecord('shoots')).toMatchObject({ isTentative: false, wrapTime: '12:00' });
  });
});
