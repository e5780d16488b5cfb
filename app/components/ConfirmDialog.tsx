import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, type ButtonVariant } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ModalCard } from './ModalCard';

interface DialogButton {
  label: string;
  variant?: ButtonVariant;
  onPress?(): void;
}

export interface DialogContent {
  title: string;
  message: string;
  buttons: DialogButton[];
  /** Called when the dialog closes without a button. */
  onDismiss?(): void;
}

interface ConfirmDialogProps extends DialogContent {
  /** Called before the pressed button's `onPress`, or before `onDismiss`. */
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  buttons,
  onDismiss,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function closeDialog(action: (() => void) | undefined): void {
    onClose();
    action?.();
  }

  return (
    <ModalCard label={title} onDismiss={() => closeDialog(onDismiss)}>
      <AppText accessibilityRole="header" variant="title">
        {title}
      </AppText>
      <AppText variant="callout" color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow isStacked={buttons.length > 2}>
        {buttons.map(button => (
          <ActionButton
            key={button.label}
            label={button.label}
            variant={button.variant}
            onPress={() => closeDialog(button.onPress)}
          />
        ))}
      </ButtonRow>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});
