import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputContext } from '../fields/InputContext';
import { Fill } from '../layout/Row';
import { radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

const SHEET_INPUT = { Input: BottomSheetTextInput };

// The library's own background and handle are announced, in English, as sliders.
const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />
);

const SheetHandle = () => <View style={[styles.handle, { backgroundColor: useColors().outline }]} />;

const SheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {
  throw new Error('Sheet requires a SheetProvider ancestor');
});

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export const SheetProvider = ({ children }: PropsWithChildren) => {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <Fill collapsable={false} aria-hidden={sheetCount > 0}>
          {children}
        </Fill>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
};

interface SheetProps {
  label: string;
  closeLabel: string;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. `children` render in a portal and should own their input state. */
export const Sheet = ({ label, closeLabel, onClose, children }: PropsWithChildren<SheetProps>) => {
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const setSheetCount = use(SheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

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
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: 10, borderRadius: radius.pill },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
