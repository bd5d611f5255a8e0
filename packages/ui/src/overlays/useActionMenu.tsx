import { useActionSheet } from '@expo/react-native-action-sheet';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../content/Icon';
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
        icons: options.map(({ label, icon, isDestructive }) => (
          <Icon key={label} name={icon} color={isDestructive ? 'error' : 'primary'} />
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
