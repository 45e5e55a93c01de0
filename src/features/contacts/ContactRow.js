import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ContactAvatar } from './ContactAvatar';
import { useContactMethods } from './useContactMethods';
import { IconCircle } from '../../components/IconCircle';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

// Minimum `scaledWidth` for each optional part. A narrower row hides it to make room for the name.
const MIN_WIDTH_FOR_AVATAR = 390;
const MIN_WIDTH_FOR_ALL_METHODS = 300;
const METHOD_ICON_DIAMETER = 36;

/** Opens the contact, with separate buttons to call, text and email. */
export function ContactRow({ contact, subtitle }) {
  const { methods, fallbackSheet } = useContactMethods(contact);
  const { scaledWidth } = useBreakpoints();
  const visibleMethods = scaledWidth >= MIN_WIDTH_FOR_ALL_METHODS ? methods : methods.slice(0, 1);
  const buttons = (
    <View style={styles.buttons}>
      {visibleMethods.map(({ id, icon, title, onPress }) => (
        <Touchable key={id} aria-label={title} onPress={onPress} style={styles.button}>
          <IconCircle
            icon={icon}
            tone={id === 'call' ? 'success' : 'neutral'}
            diameter={METHOD_ICON_DIAMETER}
          />
        </Touchable>
      ))}
      {fallbackSheet}
    </View>
  );
  return (
    <ListRow
      leading={scaledWidth >= MIN_WIDTH_FOR_AVATAR && <ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={subtitle}
      actions={buttons}
      onPress={() => router.navigate(`/contact/${contact.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginLeft: -spacing.xs, marginRight: -spacing.sm },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
