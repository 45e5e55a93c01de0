import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EarnedCard } from './EarnedCard';
import { PRODUCTION_LISTS } from './productionLists';
import { ProductionSheet } from './ProductionSheet';
import { TermsCard } from './TermsCard';
import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { NotFoundScreen } from '../../common/navigation/NotFoundScreen';
import { Button } from '../../components/Button';
import { EditButton } from '../../components/EditButton';
import { IconCircle } from '../../components/IconCircle';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { joinDetails } from '../../i18n/joinDetails';
import { ProductionContactsSection } from '../contacts/ProductionContactsSection';

const PREVIEW_ROW_COUNT = 5;

export function ProductionScreen({ productionId }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const production = useStore((state) => state.productions[productionId]);
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = () => setIsEditing(true);

  if (!production) {
    return <NotFoundScreen />;
  }
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={production.title}
          subtitle={joinDetails([production.year, production.studio])}
          action={<EditButton variant="bodyStrong" onPress={openSheet} />}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('production.bookMore')}
          onPress={() => router.navigate(`${ADD_SHOOT_HREF}?productionId=${productionId}`)}
        />
      }
      onRefresh={syncNow}
    >
      <EarnedCard productionId={productionId} />
      <TermsCard production={production} onEdit={openSheet} />
      <ListPreview productionId={productionId} listName="weeks" />
      <ListPreview productionId={productionId} listName="income" isHiddenWhenEmpty />
      <ProductionContactsSection productionId={productionId} />
      <ListPreview productionId={productionId} listName="files" />
      {isEditing && <ProductionSheet production={production} onClose={() => setIsEditing(false)} />}
    </ScrollScreen>
  );
}

function ListPreview({ productionId, listName, isHiddenWhenEmpty = false }) {
  const { t } = useTranslation();
  const { icon, selectItems, renderItem } = PRODUCTION_LISTS[listName];
  const items = useStore((state) => selectItems(state, productionId));
  const title = t(`production.lists.${listName}.title`);

  if (isHiddenWhenEmpty && items.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={
        items.length > PREVIEW_ROW_COUNT && (
          <TextButton
            label={t('production.seeAll')}
            aria-label={t('common.labeledValue', { label: t('production.seeAll'), value: title })}
            onPress={() => router.navigate(`/production/${productionId}/${listName}`)}
          />
        )
      }
    >
      <RowGroup>
        {items.length === 0 && (
          <ListRow
            leading={<IconCircle icon={icon} />}
            title={t(`production.lists.${listName}.emptyTitle`)}
            subtitle={t(`production.lists.${listName}.emptyMessage`)}
          />
        )}
        {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
