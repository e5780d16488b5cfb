import { formatNumber } from '../formatting';
import { MAX_QUANTITY } from '../limits';

export type QuantityEvaluation =
  { quantity: number; error: null } | { quantity: null; error: string };

function createRefusal(error: string): QuantityEvaluation {
  return { quantity: null, error };
}

/** Evaluates a keypad `expression`: whole numbers, joined by "×". */
export function evaluateQuantity(expression: string): QuantityEvaluation {
  if (expression === '') {
    return createRefusal('Enter a quantity.');
  }
  // A decimal point is never accepted: "1.000" is 1 or 1000, depending on the country.
  if (!/^[\d×]+$/.test(expression)) {
    return createRefusal('Enter a whole number, without a decimal point.');
  }
  const factors = expression.split('×');
  if (factors.includes('')) {
    return createRefusal('Enter a number on each side of ×.');
  }
  if (factors.some(factor => Number(factor) === 0)) {
    return createRefusal('Enter at least 1. To remove this scan, undo it.');
  }
  const quantity = factors.reduce(
    (product, factor) => product * Number(factor),
    1,
  );
  return quantity > MAX_QUANTITY
    ? createRefusal(`Enter at most ${formatNumber(MAX_QUANTITY)}.`)
    : { quantity, error: null };
}
