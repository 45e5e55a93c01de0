import { selectIsPullIncomplete, selectIsReady } from '../store/selectors';

// Two app versions that calculate pay differently would otherwise overwrite each other forever.
const MAX_REPAIRS_PER_SHOOT = 3;

function listShootIds(state, { shoots = [], paychecks = [], paycheckPayments = [] }) {
  // Earlier pages may have been stored before a restart, so their ids are unknown.
  if (selectIsPullIncomplete(state)) {
    return Object.keys(state.shoots);
  }
  return [...new Set([...shoots, ...paychecks, ...paycheckPayments].map(({ id }) => id))];
}

/**
 * Returns a function that repairs the shoots of a pull, given the records of its last page. A
 * device pulls its own pushes too, so the device that causes a disagreement always checks it.
 */
export function createPageRepairer({ store, actions }) {
  const repairCounts = new Map();
  const getRepairCount = (id) => repairCounts.get(id) ?? 0;

  return async function repairPage(records) {
    const state = store.getState();
    if (selectIsReady(state)) {
      const shootIds = listShootIds(state, records).filter(
        (id) => getRepairCount(id) < MAX_REPAIRS_PER_SHOOT,
      );
      const repairedIds = await actions.repairShoots(shootIds);
      repairedIds.forEach((id) => repairCounts.set(id, getRepairCount(id) + 1));
    }
  };
}
