import type { PropsWithChildren } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radius, ROW_MIN_HEIGHT, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

export type SkeletonLeading = 'avatar' | 'thumbnail';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

const SkeletonBlock = ({ height, width, borderRadius = radius.card }: SkeletonBlockProps) => (
  <View style={{ height, width, borderRadius, backgroundColor: useColors().outlineVariant }} />
);

const LoadingRegion = ({ label, children }: PropsWithChildren<{ label: string }>) => (
  <View accessible role="progressbar" aria-label={label}>
    {children}
  </View>
);

export const SkeletonCards = ({ label, heights }: { label: string; heights: number[] }) => (
  <LoadingRegion label={label}>
    <View style={styles.cards}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </View>
  </LoadingRegion>
);

const SkeletonRow = ({ leading }: { leading: SkeletonLeading }) => (
  <View style={[styles.row, { backgroundColor: useColors().surface }]}>
    {leading === 'avatar' ? (
      <SkeletonBlock height={40} width={40} borderRadius={radius.pill} />
    ) : (
      <SkeletonBlock height={52} width={52} />
    )}
    <View style={styles.lines}>
      <SkeletonBlock height={14} width="55%" />
      <SkeletonBlock height={12} width="80%" />
    </View>
    <SkeletonBlock height={14} width={56} />
  </View>
);

export const SkeletonRows = ({ label, leading }: { label: string; leading: SkeletonLeading }) => (
  <LoadingRegion label={label}>
    {Array.from({ length: 7 }, (_, index) => (
      <SkeletonRow key={index} leading={leading} />
    ))}
  </LoadingRegion>
);

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: ROW_MIN_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
