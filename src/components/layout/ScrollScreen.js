import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';
import { sizes, spacing } from '../../theme';

// Room under the caret for the rest of the field and its error message.
const FOCUSED_FIELD_CLEARANCE = 48;

/** A fixed header, scrolling cards and an optional fixed footer, all usable with the keyboard open. */
export function ScrollScreen({
  header,
  footer,
  backdrop,
  maxWidth = sizes.formMaxWidth,
  scrollRef,
  onRefresh,
  children,
}) {
  const [footerHeight, setFooterHeight] = useState(0);
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen backdrop={backdrop}>
      <View style={[styles.column, { maxWidth }]}>{header}</View>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.column, styles.content, contentPadding, { maxWidth }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  content: { gap: spacing.md },
});
