import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from './overlays/SnackbarProvider';
import { darkTheme, lightTheme } from './theme/paperTheme';

export const UiProvider = ({ children }: PropsWithChildren) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <PaperProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
          <ActionSheetProvider>
            <SnackbarProvider>{children}</SnackbarProvider>
          </ActionSheetProvider>
        </PaperProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
