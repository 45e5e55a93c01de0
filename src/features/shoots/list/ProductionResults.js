import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { createSearchMatcher } from '../../../domain/text';
import { useStore } from '../../../hooks/useStore';
import { selectPastProductions } from '../../../store/selectors';
import { ProductionLink } from '../ProductionLink';

const MAX_RESULT_COUNT = 3;

/** Links to the latest productions whose titles match `query`. */
export function ProductionResults({ query }) {
  const { t } = useTranslation();
  const matchesQuery = createSearchMatcher(query);
  const results = useStore(selectPastProductions)
    .filter(({ searchText }) => matchesQuery(searchText))
    .slice(0, MAX_RESULT_COUNT);

  if (results.length === 0) {
    return null;
  }
  return (
    <Section title={t('shoots.list.sections.productions')}>
      <RowGroup>
        {results.map(({ production }) => (
          <ProductionLink key={production.id} production={production} />
        ))}
      </RowGroup>
    </Section>
  );
}
