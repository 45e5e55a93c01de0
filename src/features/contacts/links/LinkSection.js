import { useTranslation } from 'react-i18next';

import { RowSection } from '../../../components/RowSection';

/**
 * Lists a production's contacts or a contact's productions.
 * @param {{ collection: 'contacts' | 'productions', rows: React.ReactElement[] }} props
 */
export function LinkSection({ collection, emptyIcon, banner, rows, onEdit }) {
  const { t } = useTranslation();
  const changeProps = rows.length > 0 && { icon: undefined, label: t('contacts.links.change') };
  return (
    <RowSection
      title={t(`contacts.links.${collection}.title`)}
      buttonProps={{ 'aria-label': t(`contacts.links.${collection}.change`), ...changeProps }}
      banner={banner}
      emptyRow={{
        icon: emptyIcon,
        title: t(`contacts.links.${collection}.emptyTitle`),
        subtitle: t(`contacts.links.${collection}.emptyMessage`),
      }}
      onAdd={onEdit}
    >
      {rows}
    </RowSection>
  );
}
