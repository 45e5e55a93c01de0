import { useTranslation } from 'react-i18next';

import { CreditsResults } from './CreditsResults';
import { SuggestionGroup } from './SuggestionGroup';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { formatShortDate } from '../../../domain/dateFormat';
import { createSearchMatcher } from '../../../domain/text';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectPastProductions } from '../../../store/selectors';

const MAX_SUGGESTION_COUNT = 3;
const MIN_CREDITS_QUERY_LENGTH = 2;

/** The actor's own productions that match `query`, then the credits service's titles. */
export function ProductionSuggestions({ query, onSelectProduction, onSelectCredit }) {
  const { t } = useTranslation();
  const { credits } = useServices();
  const today = useToday();
  const matchesQuery = createSearchMatcher(query);
  const matches = useStore(selectPastProductions)
    .filter(({ searchText }) => matchesQuery(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      {matches.length > 0 && (
        <SuggestionGroup title={t('editor.production.suggestions')}>
          {matches.map((match) => (
            <ListRow
              key={match.production.id}
              title={match.production.title}
              subtitle={t('editor.production.lastShoot', {
                role: t(`common.roles.${match.shoots[0].roleType}`),
                date: formatShortDate(match.shoots[0].date, today),
              })}
              leading={<IconCircle icon="copy-outline" tone="primary" />}
              onPress={() => onSelectProduction(match.production)}
            />
          ))}
        </SuggestionGroup>
      )}
      {credits !== null && query.length >= MIN_CREDITS_QUERY_LENGTH && (
        <CreditsResults query={query} onSelect={onSelectCredit} />
      )}
    </>
  );
}
