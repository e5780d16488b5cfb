import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { ActionButton, type ButtonVariant } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ModalCard } from './ModalCard';

export interface DialogButton {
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
  /** Receives the pressed button, or `null` when the dialog is dismissed. */
  onClose(button: DialogButton | null): void;
}

export function ConfirmDialog({
  title,
  message,
  buttons,
  onClose,
}: ConfirmDialogProps): ReactElement {
  return (
    <ModalCard label={title} onDismiss={() => onClose(null)}>
      <AppText accessibilityRole="header" variant="title">
        {title}
      </AppText>
      <AppText variant="callout" color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow>
        {buttons.map(button => (
          <ActionButton
            key={button.label}
            label={button.label}
            variant={button.variant}
            style={buttons.length > 2 ? styles.stackedButton : styles.button}
            onPress={() => onClose(button)}
          />
        ))}
      </ButtonRow>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
  button: { minWidth: '40%' },
  stackedButton: { width: '100%' },
});
