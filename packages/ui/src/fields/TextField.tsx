import { type Ref, use } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { FieldError } from './FieldError';
import { InputContext } from './InputContext';
import type { IconName } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { FIELD_HEIGHT, FIELD_LABEL_OFFSET, radius, spacing, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'left' | 'right' | 'ref' | 'style'> {
  label: string;
  error?: string;
  prefix?: string;
  action?: { icon: IconName; label: string; onPress: () => void };
  ref?: Ref<NativeTextInput>;
}

export const TextField = ({ label, error, prefix, action, ...props }: TextFieldProps) => {
  const { Input } = use(InputContext);
  return (
    <View>
      <TextInput
        {...props}
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        left={prefix && <TextInput.Affix text={prefix} />}
        render={(inputProps) => <Input {...inputProps} />}
        outlineStyle={styles.outline}
        contentStyle={[action && styles.contentBeforeAction, props.multiline && styles.multilineContent]}
        style={{ backgroundColor: useColors().surface }}
      />
      {action && (
        <View style={styles.action}>
          <IconButton {...action} color="onSurfaceVariant" isDisabled={props.disabled} />
        </View>
      )}
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  outline: { borderRadius: radius.input },
  contentBeforeAction: { paddingRight: TOUCH_TARGET_SIZE + spacing.xs },
  multilineContent: { minHeight: 104 },
  action: {
    position: 'absolute',
    top: FIELD_LABEL_OFFSET,
    right: spacing.xs,
    height: FIELD_HEIGHT,
    justifyContent: 'center',
  },
});
