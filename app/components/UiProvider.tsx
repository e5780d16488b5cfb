import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createAppTheme } from '@app/theme';

import { OverlayProvider } from './overlays/OverlayProvider';
import { ToastHost } from './ToastHost';

/** Provides what every component needs: gestures, safe areas, the theme, overlays and the toast. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createAppTheme(isDark, isMotionReduced),
    [isDark, isMotionReduced],
  );

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.palette.background }]}
    >
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <ActionSheetProvider>
            <OverlayProvider>{children}</OverlayProvider>
          </ActionSheetProvider>
          <ToastHost />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
