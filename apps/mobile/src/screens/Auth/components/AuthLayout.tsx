import { Fill, spacing, useColors } from '@tendero/ui';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the next field and the submit button above the keyboard too. */
const KEYBOARD_CLEARANCE = 170;

export const AuthLayout = ({ children }: PropsWithChildren) => {
  const insets = useSafeAreaInsets();
  return (
    <Fill style={{ paddingTop: insets.top, backgroundColor: useColors().surface }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Fill>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
});
