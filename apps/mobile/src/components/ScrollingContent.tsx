import { spacing } from '@tendero/ui';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from './screenInsets';
import { useRefreshControl } from './useRefreshControl';

interface ScrollingContentProps {
  onRefresh?: () => Promise<unknown>;
}

export const ScrollingContent = ({ onRefresh, children }: PropsWithChildren<ScrollingContentProps>) => (
  <ScrollView
    refreshControl={useRefreshControl(onRefresh)}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + useBottomInset() }]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
