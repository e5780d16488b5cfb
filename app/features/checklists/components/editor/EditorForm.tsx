import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { TextButton } from '@app/components/TextButton';
import type { Mode } from '@app/data/checklist';
import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { METRICS } from '@app/theme';

import type { ChecklistNameField } from '../../hooks/useChecklistName';
import { ChecklistNameSection } from '../ChecklistNameSection';
import { ListTextSection } from './ListTextSection';

interface EditorFormProps {
  title: string;
  mode: Mode;
  nameField: ChecklistNameField;
  pages: string[];
  onChangePages(pages: string[]): void;
  onAddByScanning(): void;
  onExport(): void;
  onCancel(): void;
  onSave(): void;
}

export function EditorForm({
  title,
  mode,
  nameField,
  pages,
  onChangePages,
  onAddByScanning,
  onExport,
  onCancel,
  onSave,
}: EditorFormProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isTextFocused, setIsTextFocused] = useState(false);
  // The name field is hidden while the keyboard is open for the text box.
  const isTextExpanded = isKeyboardVisible && isTextFocused;

  return (
    <ScreenLayout
      title={title}
      headerLeft={<TextButton label="Cancel" onPress={onCancel} />}
      headerRight={
        <TextButton label="Save" variant="headline" onPress={onSave} />
      }
      footer={
        <>
          <ActionButton
            label="Add by scanning"
            icon="barcode-scan"
            onPress={onAddByScanning}
          />
          <ActionButton
            label="Export as text file"
            icon="export-variant"
            variant="tinted"
            onPress={onExport}
          />
        </>
      }
    >
      <View style={styles.content}>
        {!isTextExpanded && <ChecklistNameSection field={nameField} />}
        <ListTextSection
          mode={mode}
          pages={pages}
          titleAction={
            isTextExpanded && (
              <TextButton
                label="Done"
                variant="label"
                onPress={Keyboard.dismiss}
              />
            )
          }
          onChangePages={onChangePages}
          onFocusChange={setIsTextFocused}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingBottom: METRICS.gap,
    paddingHorizontal: METRICS.margin,
  },
});
