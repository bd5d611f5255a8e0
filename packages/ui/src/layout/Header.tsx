import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Divider';
import { Text } from '../content/Text';
import { spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface HeaderProps {
  title: string;
  /** A header without one belongs to a tab and has a larger title. */
  backButton?: ReactNode;
  actions?: ReactNode;
}

export const Header = ({ title, backButton, actions, children }: PropsWithChildren<HeaderProps>) => (
  <View style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: useColors().surface }}>
    <View style={styles.bar}>
      {backButton}
      <Text role="heading" variant={backButton ? 'title' : 'headline'} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
    {children && <View style={styles.filters}>{children}</View>}
    <Divider />
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1, marginLeft: spacing.md },
  filters: { marginTop: -6, paddingBottom: 6 },
});
