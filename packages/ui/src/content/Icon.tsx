import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/paperTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = ({ name, size = 24, color = 'onSurface' }: IconProps) => (
  <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />
);
