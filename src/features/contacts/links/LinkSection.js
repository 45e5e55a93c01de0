import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';

/**
 * Lists a production's contacts or a contact's productions.
 * @param {{ collection: 'contacts' | 'productions', rows: React.ReactElement[] }} props
 */
export function LinkSection({ collection, emptyIcon, banner, rows, onEdit }) {
  const { t } = useTranslation();
  const isEmpty = rows.length === 0;
  return (
    <Section
      title={t(`contacts.links.${collection}.title`)}
      action={
        <TextButton
          icon={isEmpty ? 'add' : undefined}
          label={isEmpty ? t('common.add') : t('contacts.links.change')}
          aria-label={t(`contacts.links.${collection}.change`)}
          onPress={onEdit}
        />
      }
    >
      {banner}
      <RowGroup>
        {isEmpty && (
          <ListRow
            leading={<IconCircle icon={emptyIcon} />}
            title={t(`contacts.links.${collection}.emptyTitle`)}
            subtitle={t(`contacts.links.${collection}.emptyMessage`)}
            onPress={onEdit}
          />
        )}
        {rows}
      </RowGroup>
    </Section>
  );
}
