import { Avatar, Fill, type IconName, Row, SecondaryText, spacing, Text } from '@tendero/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface AvatarHeadingProps {
  name: string;
  subtitle: string;
  icon?: IconName;
  action?: ReactNode;
}

export const AvatarHeading = ({ name, subtitle, icon, action }: AvatarHeadingProps) => (
  <Row gap="lg">
    <Avatar name={name} icon={icon} size={54} />
    <Fill>
      <Text variant="title">{name}</Text>
      <SecondaryText>{subtitle}</SecondaryText>
    </Fill>
    {action && <View style={styles.action}>{action}</View>}
  </Row>
);

const styles = StyleSheet.create({
  action: { marginHorizontal: -spacing.md },
});
