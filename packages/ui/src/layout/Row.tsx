import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/dimensions';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
  /** Pushes the children apart, and wraps them when they do not fit on one line. */
  isSpread?: boolean;
}

export const Row = ({ gap = 'md', isWrapping, isSpread, style, ...props }: RowProps) => (
  <View
    {...props}
    style={[styles.row, { columnGap: spacing[gap] }, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
  />
);

/** Takes the remaining space of its parent. */
export const Fill = ({ style, ...props }: ViewProps) => <View {...props} style={[styles.fill, style]} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
  fill: { flex: 1 },
});
