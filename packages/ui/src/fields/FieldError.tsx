import { StyleSheet } from 'react-native';

import { Text } from '../content/Text';
import { spacing } from '../theme/dimensions';

export const FieldError = ({ message }: { message?: string }) =>
  message ? (
    <Text aria-live="polite" variant="caption" weight="medium" color="error" style={styles.message}>
      {message}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
