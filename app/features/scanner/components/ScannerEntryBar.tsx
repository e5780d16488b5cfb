import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@app/components/IconButton';
import { SearchField } from '@app/components/SearchField';
import { TextButton } from '@app/components/TextButton';
import { usePalette } from '@app/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { setScanListFilter, submitCode } from '../scanThunks';
import { CodeEntryField } from './CodeEntryField';

interface ScannerEntryBarProps {
  isKeyboardVisible: boolean;
  onTypingChange(isTyping: boolean): void;
}

/** The manual entry field, which the search field replaces while a search is open. */
export function ScannerEntryBar({
  isKeyboardVisible,
  onTypingChange,
}: ScannerEntryBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const query = useAppSelector(state => state.scanner.query);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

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

  return (
    <>
      {isSearchOpen && (
        <View style={styles.bar}>
          <View style={styles.searchField}>
            <SearchField
              autoFocus
              placeholder="Code or description"
              value={query}
              onChangeText={setQuery}
              onFocus={() => onTypingChange(true)}
              onBlur={() => onTypingChange(false)}
            />
          </View>
          <TextButton label="Done" variant="headline" onPress={closeSearch} />
        </View>
      )}
      {/* It stays mounted, so that a half-typed code survives a search. */}
      <View style={[styles.bar, isSearchOpen && styles.hidden]}>
        <CodeEntryField
          onSubmit={value => dispatch(submitCode(value, 'manual'))}
          onTypingChange={onTypingChange}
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
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: METRICS.gap,
    paddingHorizontal: METRICS.margin,
    paddingTop: METRICS.gap,
  },
  hidden: { display: 'none' },
  searchField: { flex: 1 },
  button: { borderRadius: METRICS.radius },
});
