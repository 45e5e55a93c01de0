import { useState } from 'react';
import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldError';
import { Icon } from '../../../components/Icon';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { Sheet } from '../../../components/overlay/Sheet';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

/** A row that summarizes `fieldNames` of `form` and opens its children, those fields, in a sheet. */
export function FieldsRow({ form, fieldNames, icon, title, summary, children }) {
  const { t } = useTranslation();
  const { isStacked } = useBreakpoints();
  const { errors } = useFormState({ control: form.control });
  const [isOpen, setIsOpen] = useState(false);
  const error = fieldNames.map((name) => get(errors, name)).find(Boolean);
  const valueText = summary || t('common.add');

  async function closeIfValid() {
    if (await form.trigger(fieldNames)) {
      setIsOpen(false);
    }
  }

  return (
    <View>
      <Touchable
        aria-label={t('common.labeledValue', { label: title, value: valueText })}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Icon name={icon} color="onSurfaceVariant" />
        <View style={isStacked ? styles.stackedText : styles.text}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <Caption numberOfLines={1} style={styles.summary}>
            {valueText}
          </Caption>
        </View>
        <Icon name="chevron-forward" color="onSurfaceVariant" />
      </Touchable>
      {error && !isOpen ? (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      ) : null}
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {children}
          <Button label={t('common.done')} onPress={closeIfValid} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedText: { flex: 1 },
  title: { flexShrink: 0 },
  summary: { flexShrink: 1 },
  error: { paddingBottom: spacing.md },
});
