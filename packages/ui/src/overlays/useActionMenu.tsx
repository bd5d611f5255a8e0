import { useActionSheet } from '@expo/react-native-action-sheet';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '../content/Icon';
import { radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';
import { textVariants } from '../theme/typography';

interface MenuAction {
  label: string;
  icon: IconName;
  onPress?: () => unknown;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionMenu {
  title?: string;
  actions: MenuAction[];
  cancelLabel: string;
}

/** Shows the system action sheet on iOS, and a themed one on Android. */
export const useActionMenu = () => {
  const { showActionSheetWithOptions } = useActionSheet();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return ({ title, actions, cancelLabel }: ActionMenu): void => {
    const options: MenuAction[] = [...actions, { label: cancelLabel, icon: 'close' }];
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: options.map((option) => option.label),
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: options.flatMap((option, index) => (option.isDestructive ? [index] : [])),
        disabledButtonIndices: options.flatMap((option, index) => (option.isDisabled ? [index] : [])),
        // An open menu keeps its colours when the theme changes, and Icon would not.
        icons: options.map(({ label, icon, isDestructive }) => (
          <MaterialDesignIcons
            key={label}
            name={icon}
            size={24}
            color={isDestructive ? colors.error : colors.primary}
            aria-hidden
          />
        )),
        destructiveColor: colors.error,
        textStyle: { ...textVariants.body, color: colors.onSurface },
        titleTextStyle: { ...textVariants.title, color: colors.onSurface },
        containerStyle: {
          paddingTop: spacing.sm,
          paddingBottom: insets.bottom + spacing.sm,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          backgroundColor: colors.surface,
        },
      },
      (index) => void options[index ?? actions.length]?.onPress?.(),
    );
  };
};
