import { Children } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Section } from './Section';
import { TextButton } from './TextButton';

/**
 * A section of a few rows with an Add button. Without children it shows `emptyRow`, which also adds,
 * or nothing.
 * @param {object} props
 * @param {object} props.buttonProps Overrides for the Add button, such as its `aria-label`.
 * @param {{ icon: string, title: string, subtitle: string }} [props.emptyRow]
 */
export function RowSection({ title, buttonProps, banner, emptyRow, onAdd, children }) {
  const { t } = useTranslation();
  const isEmpty = Children.count(children) === 0;

  if (isEmpty && !emptyRow) {
    return null;
  }
  return (
    <Section
      title={title}
      action={<TextButton icon="add" label={t('common.add')} onPress={onAdd} {...buttonProps} />}
    >
      {banner}
      <RowGroup>
        {isEmpty && (
          <ListRow
            leading={<IconCircle icon={emptyRow.icon} />}
            title={emptyRow.title}
            subtitle={emptyRow.subtitle}
            onPress={onAdd}
          />
        )}
        {children}
      </RowGroup>
    </Section>
  );
}
