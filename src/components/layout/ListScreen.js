import { StyleSheet, View } from 'react-native';

import { Screen } from './Screen';
import { sizes } from '../../theme';

/** A fixed header above a `CardList`, centered on wide windows. */
export function ListScreen({ header, children }) {
  return (
    <Screen>
      <View style={styles.column}>
        {header}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
});
