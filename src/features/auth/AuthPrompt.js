import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';

/** A question and the link that answers it: "New here? Create an account". */
export function AuthPrompt({ question, actionLabel, onAction }) {
  return (
    <View style={styles.prompt}>
      <AppText variant="caption" color="onSurfaceVariant">
        {question}
      </AppText>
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
