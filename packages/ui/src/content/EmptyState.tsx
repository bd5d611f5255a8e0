import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import type { IconName } from './Icon';
import { SecondaryText, Text } from './Text';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/dimensions';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** Fills a screen that has no content. `children` are its actions. */
export const EmptyState = ({ icon, title, message, tone, children }: PropsWithChildren<EmptyStateProps>) => (
  <View style={styles.container}>
    <Avatar icon={icon} tone={tone} size={96} />
    <Text role="heading" variant="title" align="center" style={styles.title}>
      {title}
    </Text>
    <SecondaryText align="center">{message}</SecondaryText>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  title: { marginTop: 20, marginBottom: spacing.sm },
  actions: { marginTop: spacing.xl, gap: spacing.sm, maxWidth: '100%' },
});
