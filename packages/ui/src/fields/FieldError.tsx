import { StyleSheet } from 'react-native';

import { Text } from '../content/Text';
import { useAnnouncement } from '../content/useAnnouncement';
import { spacing } from '../theme/dimensions';

export const FieldError = ({ message }: { message?: string }) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" weight="medium" color="error" style={styles.message}>
      {message}
    </Text>
  );
};

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
