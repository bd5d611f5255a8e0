import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  FLOATING_BUTTON_CLEARANCE,
  SecondaryText,
  SectionHeader,
  type SkeletonLeading,
  spacing,
  useColors,
} from '@tendero/ui';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorNotice } from './ErrorNotice';
import { QueryFallback } from './QueryFallback';
import { useBottomInset } from './screenInsets';
import { useRefreshControl } from './useRefreshControl';
import { useIsOffline } from '../offline/connectivity';
import type { IdentifiedRow, PagedRows } from '../queries/pagedRows';

const SCROLLED_OFFSET = 48;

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
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg);

  useScrollToTop(flashList);
  useEffect(() => flashList.current?.scrollToTop({ animated: false }), [filterKey]);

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
      ListHeaderComponent={header}
      ListEmptyComponent={list.rows ? emptyState : <QueryFallback query={list} skeleton={skeleton} />}
      ListFooterComponent={<ListEnd list={list} />}
      refreshControl={useRefreshControl(list.refetch)}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1.5}
      onScroll={isAnchored ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET) : undefined}
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    />
  );
};

const styles = StyleSheet.create({
  end: { padding: spacing.lg },
});
