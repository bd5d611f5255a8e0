import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { CARET_CLEARANCE, spacing } from '../theme/dimensions';

/** Scrolls `children`, and keeps the focused field and `footer` above the keyboard. */
export const FormLayout = ({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) => {
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(bottomInset);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
