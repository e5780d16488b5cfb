import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { METRICS } from '@app/theme';

interface ScreenLayoutProps {
  title: string;
  /** Set to false for a screen that draws its own header and top inset. */
  hasHeader?: boolean;
  /** Replaces the back button. */
  headerLeft?: ReactElement;
  headerRight?: ReactElement;
  /** Stays above the scrolling content, such as a search field. */
  toolbar?: ReactNode;
  /** The main buttons. They are hidden while the on-screen keyboard is open. */
  footer?: ReactNode;
}

/** Owns a screen's native header, its bottom inset and keyboard avoidance. */
export function ScreenLayout({
  title,
  hasHeader = true,
  headerLeft,
  headerRight,
  toolbar,
  footer,
  children,
}: PropsWithChildren<ScreenLayoutProps>): ReactElement {
  const navigation = useNavigation();
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerShown: hasHeader,
      headerLeft: headerLeft && (() => headerLeft),
      headerRight: headerRight && (() => headerRight),
    };
    navigation.setOptions(options);
  }, [navigation, title, hasHeader, headerLeft, headerRight]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasHeader ? headerHeight : 0}
      style={styles.fill}
    >
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.fill}>{children}</View>
      {!isKeyboardVisible && (
        <View
          style={[
            footer ? styles.footer : null,
            { paddingBottom: Math.max(insets.bottom, footer ? 12 : 0) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: METRICS.margin, paddingVertical: 4 },
  footer: {
    gap: METRICS.gap,
    paddingHorizontal: METRICS.margin,
    paddingTop: METRICS.gap,
  },
});
