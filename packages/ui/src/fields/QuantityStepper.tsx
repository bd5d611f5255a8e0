import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputContext } from './InputContext';
import { IconButton } from '../controls/IconButton';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';
import { fontFamilies, textVariants } from '../theme/typography';

interface QuantityStepperProps {
  /** The text as typed; the caller validates it. */
  value: string;
  onChangeText: (text: string) => void;
  onStep: (step: 1 | -1) => void;
  labels: { input: string; decrease: string; increase: string };
  isCompact?: boolean;
}

export const QuantityStepper = ({ value, onChangeText, onStep, labels, isCompact }: QuantityStepperProps) => {
  const colors = useColors();
  const { Input } = use(InputContext);
  const buttonColors = { color: 'onPrimaryContainer', background: 'primaryContainer' } as const;
  return (
    <View style={[styles.stepper, isCompact && { backgroundColor: colors.primaryContainer }]}>
      <IconButton {...buttonColors} icon="minus" label={labels.decrease} onPress={() => onStep(-1)} />
      <Input
        aria-label={labels.input}
        value={value}
        onChangeText={onChangeText}
        inputMode="numeric"
        enterKeyHint="done"
        inputAccessoryViewButtonLabel="OK"
        selectTextOnFocus
        allowFontScaling={false}
        cursorColor={colors.primary}
        style={[
          styles.input,
          isCompact ? { width: 10 + 11 * Math.min(value.length || 1, 6) } : styles.largeInput,
          { color: colors.onSurface, borderColor: colors.primary },
        ]}
      />
      <IconButton {...buttonColors} icon="plus" label={labels.increase} onPress={() => onStep(1)} />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.bold,
    fontSize: textVariants.body.fontSize,
  },
  largeInput: {
    width: 140,
    marginHorizontal: spacing.lg,
    borderBottomWidth: 2,
    fontSize: textVariants.display.fontSize,
  },
});
