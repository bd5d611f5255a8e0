import { Fill, spacing } from '@tendero/ui';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 350;

/** Two fields side by side, or stacked where a narrow screen or large text would cut their labels. */
export const FieldPair = ({ children }: { children: [ReactNode, ReactNode] }) => {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_SIDE_BY_SIDE_WIDTH) return <>{children}</>;
  return (
    <View style={styles.pair}>
      <Fill>{children[0]}</Fill>
      <Fill>{children[1]}</Fill>
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
});
