import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProduction } from '../../common/shoots/describeProduction';
import { AppText } from '../../components/AppText';
import { SearchInput } from '../../components/form/SearchInput';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlay/ConfirmProvider';
import { Sheet } from '../../components/overlay/Sheet';
import { useSave } from '../../components/overlay/useSave';
import { RowGroup } from '../../components/RowGroup';
import { createSearchMatcher, normalizeText } from '../../domain/text';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { selectListedProductions } from '../../store/selectors';

// A sheet is not virtualized, so further productions are reached through the search.
const MAX_ROW_COUNT = 6;

export function MergeProductionSheet({ production, initialQuery, onClose }) {
  const { t } = useTranslation();
  const { mergeProductions } = useActions();
  const saveChange = useSave();
  const requestConfirmation = useConfirm();

  async function confirmAndMerge(target) {
    const titles = { source: production.title, target: target.title };
    const isConfirmed = await requestConfirmation({
      title: t('production.merge.question', titles),
      message: t('production.merge.message', titles),
      confirmLabel: t('production.merge.confirm'),
    });
    const writeMerge = () => mergeProductions(production.id, target.id);
    if (isConfirmed && (await saveChange(writeMerge, t('production.merge.success', titles)))) {
      router.replace(`/production/${target.id}`);
    }
  }

  return (
    <Sheet
      title={t('production.merge.title')}
      subtitle={t('production.merge.subtitle', { source: production.title })}
      onClose={onClose}
    >
      <TargetList sourceId={production.id} initialQuery={initialQuery} onSelect={confirmAndMerge} />
    </Sheet>
  );
}

function TargetList({ sourceId, initialQuery, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const matchesQuery = createSearchMatcher(query);
  const targets = useStore(selectListedProductions).filter(
    ({ id, title }) => id !== sourceId && matchesQuery(normalizeText(title)),
  );
  const hiddenCount = targets.length - MAX_ROW_COUNT;

  return (
    <>
      <SearchInput label={t('production.merge.search')} value={query} onChangeText={setQuery} />
      <RowGroup>
        {targets.length === 0 && <ListRow title={t('production.merge.noMatches')} />}
        {targets.slice(0, MAX_ROW_COUNT).map((target) => (
          <ListRow
            key={target.id}
            title={target.title}
            subtitle={describeProduction(target)}
            hasChevron
            onPress={() => onSelect(target)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('production.merge.hiddenCount', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}
