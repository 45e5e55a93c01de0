import { FlashList } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';
import { Divider } from '../Divider';
import { SectionHeader } from '../SectionHeader';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

// By default FlashList holds the visible row in position, which hides rows added above it.
const SCROLL_ANCHORING = { disabled: true };
// By default FlashList fills the first screen two cells at a time, with a layout pass for each pair.
const INITIAL_DRAW_OPTIONS = { initialDrawBatchSize: 12 };

/**
 * A virtualized list in which each section looks like a `RowGroup`.
 * @param {object} props
 * @param {{ key: string, title?: string, items: object[] }[]} props.sections A section without
 *   items is omitted. Its header may have an `action` or a `getCaption(items)`, which is called only
 *   while that header is mounted.
 * @param {unknown} [props.scrollResetKey] A new value scrolls to the top.
 * @param {string} [props.selectedKey] Highlights the item that a `SplitView` shows beside the list.
 * @param {React.ReactNode} [props.header] Scrolls with the rows.
 * @param {React.ReactElement} [props.emptyState] Shown when no section has items.
 */
export function CardList({
  sections,
  getItemKey,
  renderItem,
  selectedKey,
  scrollResetKey,
  header,
  emptyState,
  onRefresh,
}) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderCell({ item: { type, section, index } }) {
    if (type === 'header') {
      const caption = section.getCaption?.(section.items);
      return <SectionHeader title={section.title} caption={caption} action={section.action} />;
    }
    const item = section.items[index];
    return (
      <CardCell
        item={item}
        renderItem={renderItem}
        isFirst={index === 0}
        isLast={index === section.items.length - 1}
        isSelected={getItemKey(item) === selectedKey}
      />
    );
  }

  function getCellKey({ type, section, index }) {
    return type === 'header' ? section.key : getItemKey(section.items[index]);
  }

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(listSectionCells)}
      renderItem={renderCell}
      CellRendererComponent={CellContainer}
      keyExtractor={getCellKey}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={KeyboardSpacer}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      overrideProps={INITIAL_DRAW_OPTIONS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
}

// `automaticallyAdjustKeyboardInsets` works only on iOS.
function KeyboardSpacer() {
  const height = useKeyboardState((keyboard) => keyboard.height);
  return <View style={{ height }} />;
}

function listSectionCells(section) {
  const rowCells = section.items.map((item, index) => ({ type: 'row', section, index }));
  return section.title && rowCells.length > 0
    ? [{ type: 'header', section }, ...rowCells]
    : rowCells;
}

// FlashList throws if a layout event arrives for an index that no longer exists, as during
// a search: https://github.com/Shopify/flash-list/issues/2291
function CellContainer({ index, onLayout, ...viewProps }) {
  const currentIndexRef = useRef(index);

  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event) {
    if (index === currentIndexRef.current) {
      onLayout(event);
    }
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}

// Calling `renderItem` here lets the compiler skip a row whose item has not changed.
function CardCell({ item, renderItem, isFirst, isLast, isSelected }) {
  const { colors } = useTheme();
  const themeStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View
      testID="listRow"
      style={[styles.cell, themeStyle, isFirst && styles.firstCell, isLast && styles.lastCell]}
    >
      {!isFirst && <Divider />}
      {renderItem(item)}
      {isSelected && <View style={[styles.selectionBar, { backgroundColor: colors.primary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  selectionBar: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: 0,
    width: spacing.xs,
    borderTopRightRadius: radius.full,
    borderBottomRightRadius: radius.full,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
