import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';
import { textVariants } from '../theme/typography';

interface SearchFieldProps {
  placeholder: string;
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength: number;
  autoFocus?: boolean;
  action?: ReactNode;
}

export const SearchField = ({ clearLabel, action, ...inputProps }: SearchFieldProps) => {
  const colors = useColors();
  const handleClearPress = () => inputProps.onChangeText('');
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" size={22} color="onSurfaceVariant" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close-circle" color="onSurfaceVariant" label={clearLabel} onPress={handleClearPress} />
      )}
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: 6,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
});
