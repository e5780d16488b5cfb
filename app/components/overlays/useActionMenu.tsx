import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@app/hooks/usePalette';
import { FONTS } from '@app/theme';

import { Icon, type IconName } from '../Icon';

export interface ActionMenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect?(): void;
}

export interface ActionMenu {
  title?: string;
  message?: string;
  /** `false` items are left out, so that a caller can write `condition && action`. */
  actions: (ActionMenuItem | false)[];
}

interface ActionMenuControls {
  isMenuVisible: boolean;
  showActionMenu(menu: ActionMenu): void;
}

const CANCEL_ACTION: ActionMenuItem = { label: 'Cancel', icon: 'close' };

/** Shows the system action sheet on iOS, and a themed bottom sheet elsewhere. */
export function useActionMenu(): ActionMenuControls {
  const { showActionSheetWithOptions } = useActionSheet();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  // The library never calls back for a menu that is requested while another one opens.
  const isMenuRequested = useRef(false);

  const showActionMenu = useCallback(
    ({ title, message, actions }: ActionMenu) => {
      if (isMenuRequested.current) {
        return;
      }
      isMenuRequested.current = true;
      setIsMenuVisible(true);
      const items = [
        ...actions.filter(action => action !== false),
        CANCEL_ACTION,
      ];
      showActionSheetWithOptions(
        {
          title,
          message,
          options: items.map(item => item.label),
          icons: items.map(({ icon, isDestructive }) => (
            <Icon
              name={icon}
              size={24}
              color={isDestructive ? 'error' : 'secondaryText'}
            />
          )),
          cancelButtonIndex: items.length - 1,
          destructiveButtonIndex: items.flatMap((item, index) =>
            item.isDestructive ? [index] : [],
          ),
          destructiveColor: palette.error,
          containerStyle: {
            ...styles.sheet,
            backgroundColor: palette.surface,
            paddingBottom: insets.bottom,
          },
          titleTextStyle: { ...styles.title, color: palette.text },
          messageTextStyle: { ...styles.message, color: palette.secondaryText },
          textStyle: { ...styles.option, color: palette.text },
        },
        index => {
          isMenuRequested.current = false;
          setIsMenuVisible(false);
          items[index ?? -1]?.onSelect?.();
        },
      );
    },
    [showActionSheetWithOptions, palette, insets.bottom],
  );

  return { isMenuVisible, showActionMenu };
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20, maxHeight: 520 },
  title: { fontFamily: FONTS.semiBold, fontSize: 17, maxWidth: '100%' },
  message: { fontFamily: FONTS.regular, marginTop: 4, maxWidth: '100%' },
  option: {
    flexShrink: 1,
    fontFamily: FONTS.regular,
    fontSize: 17,
    marginLeft: -16,
  },
});
