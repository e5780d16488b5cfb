import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

/**
 * Shows a progress indicator after a delay, so that a quick task shows none. The
 * animation runs off the JavaScript thread, so it also starts while a task blocks it.
 */
export function DelayedFadeIn({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactElement {
  return (
    <Animated.View style={[style, animations.fadeIn]}>{children}</Animated.View>
  );
}

const animations = css.create({
  fadeIn: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDelay: 120,
    animationDuration: 100,
    animationFillMode: 'backwards',
  },
});
