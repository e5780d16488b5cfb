import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FILL_COLORS } from '@app/theme';

import { ControlText } from './ControlText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { PressableView } from './PressableView';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeToDeleteRowProps extends ListRowProps {
  onPress(): void;
  onDelete(): void;
}

/** A list row whose Delete action is behind a swipe, and is also an accessibility action. */
export function SwipeToDeleteRow({
  onPress,
  onDelete,
  ...rowProps
}: SwipeToDeleteRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // The release of a swipe must not count as a press.
  const isSwiped = useRef(false);

  function renderDeleteAction(): ReactElement {
    return (
      <PressableView
        aria-hidden
        tabIndex={-1}
        style={styles.deleteAction}
        onPress={() => {
          swipeable.current?.close();
          onDelete();
        }}
      >
        <Icon name="trash-can-outline" color="onFill" />
        <ControlText variant="label" color="onFill">
          Delete
        </ControlText>
      </PressableView>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
    >
      <ListRow
        {...rowProps}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={() => {
          if (!isSwiped.current) {
            onPress();
          }
        }}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  deleteAction: {
    alignItems: 'center',
    backgroundColor: FILL_COLORS.error,
    justifyContent: 'center',
    width: 88,
  },
});
