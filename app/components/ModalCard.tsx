import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useLayoutEffect,
} from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { usePalette } from '@app/hooks/usePalette';
import { METRICS } from '@app/theme';

import { useOverlays } from './overlays/useOverlays';

interface ModalCardProps {
  label: string;
  /** `bottom` suits one-handed use. */
  position?: 'center' | 'bottom';
  /** Called for a tap outside the card and for the Android back button. */
  onDismiss(): void;
}

/** A card above a scrim, shown for as long as it is mounted. */
export function ModalCard({
  label,
  position = 'center',
  onDismiss,
  children,
}: PropsWithChildren<ModalCardProps>): ReactElement {
  const palette = usePalette();
  const { registerModal } = useOverlays();
  useLayoutEffect(() => registerModal(), [registerModal]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel="Close"
        style={[styles.wrapper, position === 'bottom' && styles.bottomWrapper]}
        contentContainerStyle={[
          styles.card,
          { backgroundColor: palette.surface, borderColor: palette.separator },
        ]}
        onDismiss={onDismiss}
      >
        {/* Without `always`, a keyboard scanner's focused field makes it capture every tap. */}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
        >
          <View role="dialog" aria-label={label} style={styles.content}>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: METRICS.margin },
  bottomWrapper: { justifyContent: 'flex-end', padding: METRICS.gap },
  card: {
    borderRadius: 20,
    borderWidth: StyleSheet.hairlineWidth,
    maxHeight: '100%',
    maxWidth: 420,
    width: '100%',
  },
  content: { gap: METRICS.gap, padding: 20 },
});
