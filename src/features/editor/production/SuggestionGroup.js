import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';

export function SuggestionGroup({ title, children }) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="badge" color="onSurfaceVariant">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md, paddingBottom: 0 },
});
