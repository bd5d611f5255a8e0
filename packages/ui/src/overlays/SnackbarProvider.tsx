import { createContext, type PropsWithChildren, use, useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from '../content/Text';
import { radius, spacing } from '../theme/dimensions';

const VISIBLE_DURATION_MS = 4000;
/** Clears the tab bar with a floating button, and a footer with totals. */
const BOTTOM_OFFSET = 172;

const SnackbarContext = createContext<(message: string) => void>(() => {
  throw new Error('useSnackbar requires a UiProvider ancestor');
});

export const useSnackbar = () => use(SnackbarContext);

export const SnackbarProvider = ({ children }: PropsWithChildren) => {
  const [snackbar, setSnackbar] = useState({ key: 0, message: '', isVisible: false });

  const showSnackbar = useCallback((message: string) => {
    // The keyboard would cover the message.
    Keyboard.dismiss();
    setSnackbar(({ key }) => ({ key: key + 1, message, isVisible: true }));
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <View style={styles.overlay}>
        <Snackbar
          key={snackbar.key}
          visible={snackbar.isVisible}
          duration={VISIBLE_DURATION_MS}
          onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
          style={styles.snackbar}
        >
          <Text variant="secondary" weight="medium" color="inverseOnSurface">
            {snackbar.message}
          </Text>
        </Snackbar>
      </View>
    </SnackbarContext>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, bottom: BOTTOM_OFFSET, pointerEvents: 'none' },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.card },
});
