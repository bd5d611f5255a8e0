import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import type { StackParams } from './routes';

export const Stack = createStackNavigator<StackParams>();

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
