import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { KeyCard } from '../../../components/KeyCard';
import { spacing } from '../../../theme';
import { ContactAvatar } from '../ContactAvatar';
import { describeContact } from '../describeContact';
import { useContactMethods } from '../useContactMethods';

/** The navy card with a contact's name and the buttons to call, text and email. */
export function ContactCard({ contact, onEdit }) {
  const { t } = useTranslation();
  const { methods, fallbackSheet } = useContactMethods(contact);
  return (
    <KeyCard>
      <View style={styles.identity}>
        <ContactAvatar contact={contact} isLarge />
        <View style={styles.titles}>
          <AppText role="heading" variant="screenTitle" color="onSurfaceInverse" align="center">
            {contact.name}
          </AppText>
          <AppText color="onSurfaceInverseVariant" align="center">
            {describeContact(contact)}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {methods.map(({ id, icon, title, onPress }) => (
          <Button
            key={id}
            variant="inverse"
            icon={icon}
            label={t(`contacts.methods.${id}.label`)}
            aria-label={title}
            onPress={onPress}
            style={styles.button}
          />
        ))}
        {methods.length === 0 && (
          <Button label={t('contacts.detail.addMethod')} onPress={onEdit} style={styles.button} />
        )}
      </View>
      {fallbackSheet}
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  titles: { alignSelf: 'stretch', gap: spacing.xxs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, flexDirection: 'column', gap: spacing.xxs, paddingHorizontal: 0 },
});
