import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ControlText } from '@app/components/ControlText';
import { DARK_PALETTE, FILL_COLORS, METRICS } from '@app/theme';

import { CameraButton } from './CameraButton';
import type { ScanSignal } from './ScanFrameOutline';
import { CAMERA_FOOTER_HEIGHT, CAMERA_HEADER_HEIGHT } from './useCameraLayout';

export interface ScanPanelProps {
  /** A title, or an element that replaces it. */
  heading: string | ReactElement;
  signal: ScanSignal;
  /** Hides `children` while the on-screen keyboard is open. */
  isCollapsed: boolean;
  leadingControl?: ReactNode;
  /** Covers the hint and the controls, and never the scan frame. */
  banner?: ReactNode;
  onBack(): void;
}

interface ScanPanelSlots {
  background?: ReactNode;
  headerControl?: ReactNode;
  trailingControl?: ReactNode;
  hint?: string;
}

/** The dark top part of a scanning screen. Its height does not depend on scans or banners. */
export function ScanPanel({
  heading,
  signal,
  isCollapsed,
  leadingControl,
  banner,
  onBack,
  background,
  headerControl,
  trailingControl,
  hint,
  children,
}: PropsWithChildren<ScanPanelProps & ScanPanelSlots>): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.panel,
        signal === 'success' && styles.successPanel,
        { paddingTop: insets.top },
      ]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.background, isCollapsed && styles.invisible]}>
        {background}
      </View>
      <View style={styles.header}>
        <CameraButton
          accessibilityLabel="Back"
          icon="chevron-left"
          onPress={onBack}
        />
        <View style={styles.heading}>
          {typeof heading === 'string' ? (
            <ControlText
              accessibilityRole="header"
              variant="headline"
              color="onFill"
              numberOfLines={1}
            >
              {heading}
            </ControlText>
          ) : (
            heading
          )}
        </View>
        <View style={styles.headerControl}>{headerControl}</View>
      </View>
      <View style={[styles.content, isCollapsed && styles.collapsed]}>
        {children}
      </View>
      <View style={styles.footer}>
        {banner ? (
          <View style={styles.banner}>{banner}</View>
        ) : (
          <>
            <ControlText
              variant="caption"
              color="onFill"
              numberOfLines={1}
              style={styles.hint}
            >
              {hint}
            </ControlText>
            <View style={styles.controls}>
              <View style={styles.content}>{leadingControl}</View>
              {trailingControl}
            </View>
          </>
        )}
      </View>
    </View>
  );
}

// `box-none` lets a tap between the controls reach the camera, which focuses there.
const styles = StyleSheet.create({
  panel: { backgroundColor: DARK_PALETTE.surface, zIndex: 1 },
  successPanel: { backgroundColor: FILL_COLORS.success },
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  invisible: { opacity: 0 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: METRICS.gap,
    height: CAMERA_HEADER_HEIGHT,
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  heading: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  headerControl: { width: METRICS.touchTarget },
  content: { pointerEvents: 'box-none' },
  collapsed: { height: 0, overflow: 'hidden' },
  footer: {
    height: CAMERA_FOOTER_HEIGHT,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  hint: { marginBottom: 2, textAlign: 'center' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: METRICS.gap,
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  // A banner with large text grows downward, away from the scan frame.
  banner: {
    left: 0,
    minHeight: CAMERA_FOOTER_HEIGHT - 4,
    position: 'absolute',
    right: 0,
    top: 4,
  },
});
