import { formatMonthAndYear } from '../../domain/dateFormat';
import { buildSearchText, createSearchMatcher } from '../../domain/text';
import { i18n } from '../../i18n';

const ROLE_NAMES = i18n.t('common.roles', { returnObjects: true });

// A row keeps its identity until one of its records changes.
const searchTextByRow = new WeakMap();

function getSearchText(row) {
  if (!searchTextByRow.has(row)) {
    const { shoot, production } = row;
    const fields = [
      production.title,
      production.studio,
      production.payrollCompany,
      shoot.locationLabel,
      ROLE_NAMES[shoot.roleType],
      formatMonthAndYear(shoot.date),
    ];
    searchTextByRow.set(row, buildSearchText(fields));
  }
  return searchTextByRow.get(row);
}

/** Returns a predicate on shoot rows. An empty `query` matches without building any search text. */
export function createShootRowMatcher(query) {
  const matchesQuery = createSearchMatcher(query);
  return (row) => query === '' || matchesQuery(getSearchText(row));
}
