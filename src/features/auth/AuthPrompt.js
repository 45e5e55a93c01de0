import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';

/** A question and the link that answers it: "New here? Create an account". */
export function AuthPrompt({ question, actionLabel, onAction }) {
  return (
    <View style={styles.prompt}>
      <Caption>{question}</Caption>
      <TextButton label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
