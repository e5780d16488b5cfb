import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@app/components/IconButton';
import { SearchField } from '@app/components/SearchField';
import { TextButton } from '@app/components/TextButton';
import { selectSettings } from '@app/features/settings/slice';
import { usePalette } from '@app/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { setScanListFilter, submitCode } from '../scanThunks';
import { CodeEntryField } from './CodeEntryField';

interface ScannerEntryBarProps {
  isKeyboardVisible: boolean;
  onTypingChange(isTyping: boolean): void;
}

/** The manual entry field, which gives way to the search field while a search is open. */
export function ScannerEntryBar({
  isKeyboardVisible,
  onTypingChange,
}: ScannerEntryBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { inputMode } = useAppSelector(selectSettings);
  const query = useAppSelector(state => state.scanner.query);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const focusProps = {
    onFocus: () => onTypingChange(true),
    onBlur: () => onTypingChange(false),
  };

  const setQuery = useCallback(
    (nextQuery: string) => dispatch(setScanListFilter({ query: nextQuery })),
    [dispatch],
  );
  useEffect(() => () => setQuery(''), [setQuery]);

  function closeSearch(): void {
    setIsSearchOpen(false);
    setQuery('');
    onTypingChange(false);
  }

  if (isSearchOpen) {
    return (
      <View style={styles.bar}>
        <View style={styles.searchField}>
          <SearchField
            autoFocus
            placeholder="Code or description"
            value={query}
            onChangeText={setQuery}
            {...focusProps}
          />
        </View>
        <TextButton label="Done" variant="headline" onPress={closeSearch} />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <CodeEntryField
        shouldBlurOnSubmit={inputMode === 'keyboard'}
        onSubmit={value => dispatch(submitCode(value, 'manual'))}
        {...focusProps}
      />
      <IconButton
        icon={isKeyboardVisible ? 'keyboard-close' : 'magnify'}
        label={isKeyboardVisible ? 'Hide the keyboard' : 'Search this tab'}
        style={[styles.button, { backgroundColor: palette.surface }]}
        onPress={
          isKeyboardVisible ? Keyboard.dismiss : () => setIsSearchOpen(true)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: METRICS.gap,
    paddingHorizontal: METRICS.margin,
    paddingTop: METRICS.gap,
  },
  searchField: { flex: 1 },
  button: { borderRadius: METRICS.radius },
});
