import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldError';
import { MAX_CUSTOM_LINE_COUNT, validatePay } from '../../../domain/pay/payEdits';
import { spacing } from '../../../theme';

export function PayFooter({ paycheck, isSaving, onAddItem, onSave }) {
  const { t } = useTranslation();
  const errorCode = validatePay(paycheck);
  return (
    <>
      <FieldError
        message={errorCode && t(`pay.errors.${errorCode}`, { maxCount: MAX_CUSTOM_LINE_COUNT })}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="add"
          label={t('pay.items.add')}
          onPress={onAddItem}
          style={styles.addButton}
        />
        <Button
          label={t('pay.save')}
          isDisabled={isSaving || errorCode !== null}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  addButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});
