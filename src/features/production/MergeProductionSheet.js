import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeProduction } from '../../common/productions/describeProduction';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlay/ConfirmProvider';
import { SearchListSheet } from '../../components/overlay/SearchListSheet';
import { useSave } from '../../components/overlay/useSave';
import { createSearchMatcher, normalizeText } from '../../domain/text';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { selectListedProductions } from '../../store/selectors';

export function MergeProductionSheet({ production, initialQuery, onClose }) {
  const { t } = useTranslation();
  const { mergeProductions } = useActions();
  const saveChange = useSave();
  const requestConfirmation = useConfirm();
  const productions = useStore(selectListedProductions);

  function listTargets(query) {
    const matchesQuery = createSearchMatcher(query);
    return productions.filter(
      ({ id, title }) => id !== production.id && matchesQuery(normalizeText(title)),
    );
  }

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
    <SearchListSheet
      title={t('production.merge.title')}
      subtitle={t('production.merge.subtitle', { source: production.title })}
      searchLabel={t('production.merge.search')}
      emptyMessage={t('production.merge.noMatches')}
      initialQuery={initialQuery}
      listMatches={listTargets}
      renderRow={(target) => (
        <ListRow
          key={target.id}
          title={target.title}
          subtitle={describeProduction(target)}
          hasChevron
          onPress={() => confirmAndMerge(target)}
        />
      )}
      onClose={onClose}
    />
  );
}
