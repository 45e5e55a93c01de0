// TOTALS_SEED and TOTALS_RUN_COUNT select other and more histories.
import * as fastCheck from 'fast-check';

import { createDevices } from './support/devices';
import { creationStepArbitrary, runStep, stepArbitrary } from './support/steps';
import { readTotals } from './support/totals';
import { groupBy } from '../../src/domain/collections';
import {
  selectDatedPayments,
  selectDays,
  selectExpenses,
  selectLedger,
  selectReviewItems,
} from '../../src/store/selectors';
import { DEFAULT_CLOCK } from '../support/buildState';

const DUPLICATE_DAY_RULE_IDS = ['duplicate_day', 'worked_day_off'];
const OPTIONS = {
  seed: Number(process.env.TOTALS_SEED ?? 1),
  numRuns: Number(process.env.TOTALS_RUN_COUNT ?? 15),
};

function createHistoryArbitrary(deviceCount) {
  const eventArbitrary = fastCheck.record({
    step: stepArbitrary,
    deviceIndex: fastCheck.nat(deviceCount - 1),
    isOnline: fastCheck.boolean(),
  });
  return fastCheck.noBias(fastCheck.array(eventArbitrary, { maxLength: 40, size: 'max' }));
}

/** Runs `history` and then syncs every device. Passes the state after each step and sync to `onState`. */
async function runHistory(deviceCount, history, onState = () => {}) {
  const devices = await createDevices(deviceCount);
  async function syncDevice(device) {
    await device.syncDevice();
    onState(device.store.getState());
  }
  for (const { step, deviceIndex, isOnline } of history) {
    const device = devices[deviceIndex];
    await runStep(device, step);
    onState(device.store.getState());
    if (isOnline && deviceCount > 1) {
      await syncDevice(device);
    }
  }
  for (const device of [...devices, devices[0]]) {
    await syncDevice(device);
  }
  return devices;
}

function listReviewItems(state) {
  return selectReviewItems(state, DEFAULT_CLOCK);
}

describe.each([1, 2])('after each step on %i device(s)', (deviceCount) => {
  const historyArbitrary = createHistoryArbitrary(deviceCount);

  function checkStates(assertState) {
    const property = fastCheck.asyncProperty(historyArbitrary, async (history) => {
      await runHistory(deviceCount, history, assertState);
    });
    return fastCheck.assert(property, OPTIONS);
  }

  test('every screen and export has the same amount for a total', () =>
    checkStates((state) => {
      const disagreements = Object.entries(readTotals(state)).filter(
        ([, centsBySource]) => new Set(Object.values(centsBySource)).size > 1,
      );

      expect(disagreements).toEqual([]);
    }));

  test('a day that is entered twice has a review item', () =>
    checkStates((state) => {
      const groups = groupBy(
        selectDays(state).filter(({ shoot }) => !shoot.isCanceled),
        ({ shoot }) => `${shoot.productionId}/${shoot.date}`,
      );
      const isReviewed = (days) =>
        listReviewItems(state).some(
          (item) =>
            DUPLICATE_DAY_RULE_IDS.includes(item.ruleId) &&
            item.days.some((day) => days.includes(day)),
        );

      expect(
        [...groups].filter(([, days]) => days.length > 1 && !isReviewed(days)).map(([key]) => key),
      ).toEqual([]);
    }));

  test('a check for days that are already paid in full has a review item', () =>
    checkStates((state) => {
      const repeatedChecks = selectDatedPayments(state)
        .map(selectLedger(state).getCheck)
        .filter(
          ({ days, payment }) =>
            days.length > 0 && days.every((day) => day.payments[0] !== payment),
        )
        .filter(({ dueCents, grossCents }) => dueCents === 0 && grossCents > 0);
      const isReviewed = ({ days }) =>
        listReviewItems(state).some((item) =>
          days.some((day) => day.payments.includes(item.payment)),
        );

      expect(
        repeatedChecks.filter((check) => !isReviewed(check)).map(({ payment }) => payment),
      ).toEqual([]);
    }));

  test("a commission counts once, on its check's date", () =>
    checkStates((state) => {
      const commissions = selectExpenses(state).map(({ paymentId, date }) => [paymentId, date]);
      const commissionedIds = new Set(commissions.map(([paymentId]) => paymentId));

      expect(commissions).toEqual(
        [...commissionedIds].map((id) => [id, state.payments[id].receivedDate]),
      );
    }));

  test('making and then deleting a record leaves every total as it was', () => {
    const property = fastCheck.asyncProperty(
      historyArbitrary,
      fastCheck.array(creationStepArbitrary, { minLength: 1, maxLength: 5 }),
      async (history, steps) => {
        const [device] = await runHistory(deviceCount, history);
        const expectedTotals = readTotals(device.store.getState());

        for (const step of steps) {
          const deleteRecords = await runStep(device, step);
          await deleteRecords?.();

          expect(readTotals(device.store.getState())).toEqual(expectedTotals);
        }
      },
    );
    return fastCheck.assert(property, OPTIONS);
  });
});

test('two devices have the same totals once both have synced', () => {
  const property = fastCheck.asyncProperty(createHistoryArbitrary(2), async (history) => {
    const [first, second] = await runHistory(2, history);

    expect(readTotals(second.store.getState())).toEqual(readTotals(first.store.getState()));
  });
  return fastCheck.assert(property, OPTIONS);
});
