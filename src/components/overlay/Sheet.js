import BottomSheet, { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, use, useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InsideSheetContext, OpenSheetsContext } from './SheetContext';
import { useTheme } from '../../context/ThemeContext';
import { radius, sizes, spacing } from '../../theme';
import { AppText, Caption } from '../AppText';
import { IconButton } from '../IconButton';
import { SheetScrollView } from './SheetScrollView';
import { useLayoutSize } from '../layout/useLayoutSize';

const FADE_DURATION_MS = 150;

// `footerComponent` takes no props of ours, and an inline component would remount on each render.
const FooterContext = createContext(null);

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={...} />}`.
 * Its children render in the screen's `OverlayHost` one commit later, so a text input's state
 * must live inside the sheet, as it does in the form fields.
 * @param {object} props
 * @param {boolean} [props.isDraggable] Pass false when `onClose` may leave the sheet open.
 * @param {React.ReactNode} [props.footer] The primary action of a sheet that can be taller than the
 *   screen. It stays in view while the content scrolls. Not for a sheet with a text input,
 *   which it could cover above the keyboard.
 */
export function Sheet({ title, subtitle, isDraggable = true, footer, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { size, handleLayout } = useLayoutSize();
  const { size: footerSize, handleLayout: handleFooterLayout } = useLayoutSize();
  const { isCovered } = useSheetLifecycle(onClose);
  const bottomPadding = insets.bottom + spacing.lg;
  const footerStyle = {
    paddingBottom: bottomPadding,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  };
  const footerBar = footer && (
    <View onLayout={handleFooterLayout} style={[styles.footer, footerStyle]}>
      {footer}
    </View>
  );

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal={!isCovered}
        // A native View ignores aria-modal, and VoiceOver would read the screen behind the sheet.
        accessibilityViewIsModal={!isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View onLayout={handleLayout} style={styles.frame}>
          <FooterContext value={footerBar}>
            <BottomSheet
              // An accessible container would hide the sheet's content from screen readers.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              footerComponent={footer ? SheetFooter : undefined}
              topInset={insets.top}
              // Leaves a gap at the top: after a rotation the library ignores a snap to position 0.
              maxDynamicContentSize={size ? size.height - insets.top - spacing.lg : undefined}
              enablePanDownToClose={isDraggable}
              keyboardBlurBehavior="restore"
              onClose={onClose}
            >
              <SheetScrollView
                contentStyle={[
                  styles.content,
                  { paddingBottom: footerSize ? footerSize.height + spacing.md : bottomPadding },
                ]}
              >
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <AppText role="heading" variant="sheetTitle">
                      {title}
                    </AppText>
                    <Caption>{subtitle}</Caption>
                  </View>
                  <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
                </View>
                <InsideSheetContext value>{children}</InsideSheetContext>
              </SheetScrollView>
            </BottomSheet>
          </FooterContext>
        </View>
      </Animated.View>
    </Portal>
  );
}

function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outlineStrong }]} />;
}

function SheetFooter(footerProps) {
  return <BottomSheetFooter {...footerProps}>{use(FooterContext)}</BottomSheetFooter>;
}

/** Registers an open sheet with its host, hides the keyboard, and handles Android's back button. */
function useSheetLifecycle(onClose) {
  const sheetId = useId();
  const { sheetIds, setSheetIds, isFocused } = use(OpenSheetsContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setSheetIds((ids) => [...ids, sheetId]);
    return () => {
      Keyboard.dismiss();
      setSheetIds((ids) => ids.filter((id) => id !== sheetId));
    };
  }, [sheetId, setSheetIds]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    width: 40,
    height: spacing.xs,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { borderTopWidth: 1, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
