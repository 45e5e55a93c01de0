import { useState } from 'react';
import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldError';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { joinDetails } from '../../../i18n/joinDetails';
import { spacing } from '../../../theme';

/**
 * A row that summarizes `fieldNames` of `form`. It opens a sheet with `children`, their inputs.
 * @param {object} props
 * @param {string} props.title The title of the sheet, and of the row while it has no `headline`.
 * @param {string} [props.headline] The row's first line.
 * @param {string} [props.summary] The row's second line.
 * @param {boolean} [props.isDonePinned] Puts Done in the sheet's `footer`.
 */
export function FieldsRow({
  form,
  fieldNames,
  icon,
  title,
  headline,
  summary,
  isDonePinned = false,
  children,
}) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const [isOpen, setIsOpen] = useState(false);
  const error = fieldNames.map((name) => get(errors, name)).find(Boolean);
  const valueText = joinDetails([headline, summary]) || t('common.add');

  async function closeIfValid() {
    if (await form.trigger(fieldNames)) {
      setIsOpen(false);
    }
  }

  const doneButton = <Button label={t('common.done')} onPress={closeIfValid} />;

  return (
    <View>
      <ListRow
        aria-label={t('common.labeledValue', { label: title, value: valueText })}
        title={headline || title}
        subtitle={summary}
        maxSubtitleLines={1}
        leading={<Icon name={icon} color="onSurfaceVariant" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {error && !isOpen ? (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      ) : null}
      {isOpen && (
        <Sheet title={title} footer={isDonePinned && doneButton} onClose={() => setIsOpen(false)}>
          {children}
          {!isDonePinned && doneButton}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.md },
});
