import { listReceiptFiles } from '../../../domain/export/archive';
import { FILE_EXTENSIONS } from '../../../domain/files';
import { i18n } from '../../../i18n';
import {
  selectExpenseProductionTitle,
  selectProfile,
  selectReceiptsByExpenseId,
  selectWorkStateResolver,
  selectYearEarnings,
  selectYearSpending,
} from '../../../store/selectors';
import { createSelector } from '../../../store/selectors/createSelector';

/**
 * @typedef {object} YearReport Everything that the accountant's files hold.
 * @property {number} year
 * @property {string} today
 * @property {string} actorName
 * @property {object} earnings The result of `summarizeYearEarnings` that the screen shows.
 * @property {object} spending See `selectYearSpending`.
 * @property {(day: object) => ?string} getWorkState
 * @property {(expense: object) => ?string} getProductionTitle
 * @property {object[]} receiptFiles See `listReceiptFiles`.
 */

/** `(state, year)`: see `listReceiptFiles`. */
export const selectReceiptFiles = createSelector(
  [selectYearSpending, selectReceiptsByExpenseId],
  ({ expenses }, receiptsByExpenseId) =>
    listReceiptFiles(expenses, ({ id }) => receiptsByExpenseId.get(id) ?? [], {
      categories: i18n.t('expenses.categories', { returnObjects: true }),
      extensions: FILE_EXTENSIONS,
    }),
);

/** Returns the YearReport from one `state` snapshot, so a sync cannot change it mid-export. */
export function buildYearReport(state, { today }, year) {
  return {
    year,
    today,
    actorName: selectProfile(state).displayName,
    earnings: selectYearEarnings(state, year),
    spending: selectYearSpending(state, year),
    getWorkState: selectWorkStateResolver(state),
    getProductionTitle: (expense) => selectExpenseProductionTitle(state, expense),
    receiptFiles: selectReceiptFiles(state, year),
  };
}
