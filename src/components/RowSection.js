import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddChip } from './AddChip';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Section } from './Section';
import { SectionHeader } from './SectionHeader';
import { TextButton } from './TextButton';

/**
 * A section of a few rows with an Add button. Without children it shows `emptyRow` or
 * `emptyChip`, which also add, or nothing.
 * @param {object} props
 * @param {object} props.buttonProps Overrides for the Add button, such as its `aria-label`.
 * @param {{ icon: string, title: string, subtitle: string }} [props.emptyRow]
 * @param {{ icon: string, label: string }} [props.emptyChip] `AddChip` props. It follows `title`.
 */
export function RowSection({ title, buttonProps, banner, emptyRow, emptyChip, onAdd, children }) {
  const { t } = useTranslation();
  const isEmpty = Children.count(children) === 0;

  if (isEmpty && emptyChip) {
    return (
      <SectionHeader
        title={title}
        action={<AddChip style={styles.chip} onPress={onAdd} {...emptyChip} />}
      />
    );
  }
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

const styles = StyleSheet.create({
  chip: { marginBottom: 0 },
});
