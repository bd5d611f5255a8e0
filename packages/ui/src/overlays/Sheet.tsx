import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputContext } from '../fields/InputContext';
import { radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

const SHEET_INPUT = { Input: BottomSheetTextInput };

// The library's own background and handle are announced, in English, as sliders.
const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />
);

const SheetHandle = () => <View style={[styles.handle, { backgroundColor: useColors().outline }]} />;

/** VoiceOver ignores the siblings of a modal view, which here are the screens under the sheet. */
const SheetContainer = ({ children }: PropsWithChildren) => (
  <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
    {children}
  </View>
);

interface SheetProps {
  label: string;
  closeLabel: string;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. `children` render in a portal and should own their input state. */
export const Sheet = ({ label, closeLabel, onClose, children }: PropsWithChildren<SheetProps>) => {
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  // The modal also reports the end of the closing animation that follows an unmount.
  const handleDismiss = () => {
    if (modal.current) onClose();
  };

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityLabel={closeLabel}
        accessibilityHint={closeLabel}
      />
    ),
    [closeLabel],
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { marginBottom: insets.bottom + spacing.lg }]}
        >
          <InputContext value={SHEET_INPUT}>{children}</InputContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: 10, borderRadius: radius.pill },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
