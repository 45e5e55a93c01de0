import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../theme';

const VALUE_FIELDS = ['phone', 'email', 'notes'];

/** A card with a contact's phone, email and notes as selectable text, under an optional `header`. */
export function ContactValues({ contact, header }) {
  const { t } = useTranslation();
  const fields = VALUE_FIELDS.filter((field) => contact[field]);
  if (fields.length === 0 && !header) {
    return null;
  }
  return (
    <RowGroup>
      {header}
      {fields.map((field) => (
        <View key={field} style={styles.row}>
          <Caption>{t(`contacts.fields.${field}`)}</Caption>
          <AppText selectable>{contact[field]}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
});
