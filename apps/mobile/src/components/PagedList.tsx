import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  CARET_CLEARANCE,
  FLOATING_BUTTON_CLEARANCE,
  SecondaryText,
  SectionHeader,
  type SkeletonLeading,
  spacing,
  useColors,
} from '@tendero/ui';
import { type ReactElement, useEffect, useInsertionEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ErrorNotice } from './ErrorNotice';
import { ListCell } from './ListCell';
import { QueryFallback } from './QueryFallback';
import { useBottomInset } from './screenInsets';
import { useRefreshControl } from './useRefreshControl';
import { useIsOffline } from '../offline/connectivity';
import type { IdentifiedRow, PagedRows } from '../queries/pagedRows';

const MAX_TOP_OFFSET = 48;

interface PagedListProps<Row> {
  list: PagedRows<Row>;
  /** `hasDivider` is false for the first row of the list and of each section. */
  renderRow: (row: Row, hasDivider: boolean) => ReactElement;
  emptyState: ReactElement;
  skeleton: SkeletonLeading;
  getSection?: (row: Row) => { title: string; detail?: number };
  header?: ReactElement;
  /** The list returns to its top when this changes. */
  filterKey?: string;
  hasFloatingButton?: boolean;
  /** Keeps a scrolled list still when rows are inserted above the visible ones. */
  isAnchored?: boolean;
}

/** An edge-to-edge Android window does not shrink for the keyboard, so the list makes room itself. */
const ListScrollView = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView {...props} bottomOffset={CARET_CLEARANCE} />
);

const ListEnd = ({ list }: { list: PagedRows<unknown> }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  if (!list.rows || !list.isPartial) return null;
  return (
    <View style={styles.end}>
      {isOffline && <SecondaryText align="center">{t('offline.partialList')}</SecondaryText>}
      {!isOffline && <ErrorNotice error={list.error} onRetry={list.loadNextPage} />}
      {!isOffline && !list.error && <ActivityIndicator aria-label={t('common.loadingMore')} color={colors.primary} />}
    </View>
  );
};

export const PagedList = <Row extends IdentifiedRow>(props: PagedListProps<Row>) => {
  const { list, renderRow, emptyState, skeleton, getSection, header, filterKey, hasFloatingButton, isAnchored } = props;
  const flashList = useRef<FlashListRef<Row>>(null);
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg);

  useScrollToTop(flashList);
  useEffect(() => flashList.current?.scrollToTop({ animated: false }), [filterKey]);

  // At the top, a new row must push the others down. This call makes FlashList skip its next offset correction, which
  // runs in a layout effect. Toggling maintainVisibleContentPosition instead leaves iOS with a stale anchor.
  useInsertionEffect(() => {
    const isAtTop = (flashList.current?.getAbsoluteLastScrollOffset() ?? 0) <= MAX_TOP_OFFSET;
    if (isAnchored && isAtTop) flashList.current?.prepareForLayoutAnimationRender();
  }, [isAnchored, list.rows]);

  const renderItem: ListRenderItem<Row> = ({ item: row, index }) => {
    const previousRow = list.rows?.[index - 1];
    const section = getSection?.(row);
    const startsSection = !previousRow || getSection?.(previousRow).title !== section?.title;
    return (
      <>
        {section && startsSection && <SectionHeader {...section} />}
        {renderRow(row, !startsSection)}
      </>
    );
  };

  return (
    <FlashList
      ref={flashList}
      data={list.rows}
      // The anchor is found by key, and it must not carry over to another filter's rows.
      keyExtractor={(row) => `${filterKey}:${row.id}`}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={list.rows ? emptyState : <QueryFallback query={list} skeleton={skeleton} />}
      ListFooterComponent={<ListEnd list={list} />}
      refreshControl={useRefreshControl(list.refetch)}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: !isAnchored }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={ListScrollView}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    />
  );
};

const styles = StyleSheet.create({
  end: { padding: spacing.lg },
});
