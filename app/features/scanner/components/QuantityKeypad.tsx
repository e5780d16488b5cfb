import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { AppTextInput } from '@app/components/AppTextInput';
import { ButtonRow } from '@app/components/ButtonRow';
import { ControlText } from '@app/components/ControlText';
import { Icon } from '@app/components/Icon';
import { ModalCard } from '@app/components/ModalCard';
import { PressableView } from '@app/components/PressableView';
import { formatCount, formatNumber, joinDetails } from '@app/data/formatting';
import { evaluateQuantity } from '@app/data/scanning/quantityInput';
import type { ScanRow } from '@app/data/scanning/rows';
import { truncateMiddle } from '@app/data/truncateMiddle';
import { usePalette } from '@app/hooks/usePalette';
import { FONTS, MAX_CONTROL_FONT_SCALE, METRICS } from '@app/theme';

import { useCameraLayout } from './camera/useCameraLayout';

const MULTIPLY_KEY = '×';
const DELETE_KEY = 'Delete digit';
const KEYS = [
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  MULTIPLY_KEY,
  '0',
  DELETE_KEY,
];
const MAX_EXPRESSION_LENGTH = 14;
const MAX_VISIBLE_CODE_LENGTH = 26;

interface QuantityKeypadProps {
  row: ScanRow;
  onSubmit(quantity: number): void;
  onTypingChange(isTyping: boolean): void;
  onCancel(): void;
}

/** Sets how many units one scan stands for. */
export function QuantityKeypad({
  row,
  onSubmit,
  onTypingChange,
  onCancel,
}: QuantityKeypadProps): ReactElement {
  const palette = usePalette();
  const { isShortWindow } = useCameraLayout();
  const [expression, setExpression] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { quantity, error } = evaluateQuantity(expression);
  const isIncomplete = expression === '' || expression.endsWith(MULTIPLY_KEY);
  const visibleError = isIncomplete && !wasSubmitted ? null : error;

  function changeExpression(nextExpression: string): void {
    setWasSubmitted(false);
    setExpression(nextExpression.slice(0, MAX_EXPRESSION_LENGTH));
  }

  function submitQuantity(): void {
    setWasSubmitted(true);
    if (quantity !== null) {
      onSubmit(quantity);
    }
  }

  const resultText =
    quantity === null
      ? 'Type a number, or cases × units'
      : `= ${formatCount(quantity, 'unit')}`;
  return (
    <ModalCard
      label="Quantity of this scan"
      position="bottom"
      onDismiss={onCancel}
    >
      <View>
        <ControlText variant="code" style={styles.centered}>
          {truncateMiddle(row.code, MAX_VISIBLE_CODE_LENGTH)}
        </ControlText>
        <ControlText
          variant="detail"
          color="secondaryText"
          numberOfLines={1}
          style={styles.centered}
        >
          {joinDetails(
            `${formatNumber(row.expectedQty)} expected`,
            row.description,
          )}
        </ControlText>
        {/* A field, so that a hardware keyboard can type the quantity too. */}
        <AppTextInput
          accessibilityLabel="Quantity"
          placeholder={formatNumber(row.quantity)}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          showSoftInputOnFocus={false}
          style={[styles.centered, styles.expression]}
          value={expression}
          onChangeText={text =>
            changeExpression(text.replace(/[*x]/g, MULTIPLY_KEY))
          }
          onFocus={() => onTypingChange(true)}
          onBlur={() => onTypingChange(false)}
          onSubmitEditing={submitQuantity}
        />
        <ControlText
          aria-live="polite"
          variant="detail"
          color={visibleError ? 'error' : 'secondaryText'}
          style={styles.centered}
        >
          {visibleError ?? resultText}
        </ControlText>
      </View>
      <View style={styles.keys}>
        {KEYS.map(key => (
          <PressableView
            key={key}
            accessibilityLabel={key === MULTIPLY_KEY ? 'Multiply' : key}
            style={[
              styles.key,
              isShortWindow && styles.shortKey,
              { backgroundColor: palette.controlFill },
            ]}
            onPress={() =>
              changeExpression(
                key === DELETE_KEY ? expression.slice(0, -1) : expression + key,
              )
            }
          >
            {key === DELETE_KEY ? (
              <Icon name="backspace-outline" size={26} />
            ) : (
              <ControlText
                variant="largeTitle"
                color={key === MULTIPLY_KEY ? 'primary' : 'text'}
              >
                {key}
              </ControlText>
            )}
          </PressableView>
        ))}
      </View>
      <ButtonRow>
        <ActionButton label="Cancel" variant="neutral" onPress={onCancel} />
        <ActionButton label="Set quantity" onPress={submitQuantity} />
      </ButtonRow>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  expression: { fontFamily: FONTS.bold, fontSize: 34, marginTop: 4 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: METRICS.gap,
    marginVertical: 4,
  },
  key: {
    alignItems: 'center',
    borderRadius: METRICS.radius,
    flexBasis: '30%',
    flexGrow: 1,
    height: 64,
    justifyContent: 'center',
  },
  shortKey: { height: METRICS.rowHeight },
});
