import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Divider';
import { spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

/** Pins totals and the main action above the home indicator. */
export const Footer = ({ children }: PropsWithChildren) => (
  <View style={{ paddingBottom: useSafeAreaInsets().bottom, backgroundColor: useColors().surface }}>
    <Divider />
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
