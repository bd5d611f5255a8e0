import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import type { Membership } from '@tendero/api';
import { SheetProvider, useColors } from '@tendero/ui';
import { type PropsWithChildren, useMemo } from 'react';

import { MemberStack } from './MemberStack';
import { Stack, STACK_OPTIONS } from './Stack';
import { MembershipContext } from '../auth/membership';
import { useSession } from '../auth/SessionProvider';
import { FormatsProvider } from '../format/FormatsProvider';
import { useConnectivityMonitor } from '../offline/connectivity';
import { useCacheMaintenance } from '../offline/useCacheMaintenance';
import { useLiveUpdates } from '../realtime/useLiveUpdates';
import { ForgotPasswordScreen } from '../screens/Auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { UnlinkedScreen } from '../screens/Auth/UnlinkedScreen';
import { CartProvider } from '../screens/Sale/CartProvider';

const ThemedNavigationContainer = ({ children }: PropsWithChildren) => {
  const { background } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
};

/** A component of its own, so that these hooks' state changes re-render no screen. */
const DataSynchronization = () => {
  useConnectivityMonitor();
  useCacheMaintenance();
  useLiveUpdates();
  return null;
};

const MemberNavigator = ({ member }: { member: Membership }) => {
  const isRestoringCache = useIsRestoring();
  return (
    <MembershipContext value={member}>
      <FormatsProvider>
        <CartProvider>
          <ThemedNavigationContainer>
            <SheetProvider>
              <MemberStack />
            </SheetProvider>
            {!isRestoringCache && <DataSynchronization />}
          </ThemedNavigationContainer>
        </CartProvider>
      </FormatsProvider>
    </MembershipContext>
  );
};

export const RootNavigator = () => {
  const { session } = useSession();
  if (session) return session.member ? <MemberNavigator member={session.member} /> : <UnlinkedScreen />;
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
};
