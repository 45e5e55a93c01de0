import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from './Screen';
import { useContentPadding } from './useContentPadding';

/** A screen that holds one message. */
export function CenteredScreen({ children }) {
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
